import type { pay as english } from '../en/pay'

export const pay: typeof english = {
  title: 'Thanh toán nhà thuốc',
  scan: {
    title: 'Quét mã thanh toán',
    instruction: 'Hướng máy vào mã QR của nhà thuốc',
    hint: 'Hỗ trợ mã Medivi và VietQR',
    reading: 'Đang đọc mã…',
    torchOn: 'Bật đèn',
    torchOff: 'Tắt đèn',
    enterCode: 'Nhập mã nhà thuốc',
    unsupported: 'Mã không được hỗ trợ',
    unsupportedHint: 'Hãy quét mã Medivi, VietQR hoặc nhập mã nhà thuốc.',
    deniedTitle: 'Medivi chưa được dùng camera',
    deniedHint:
      'Cho phép camera trong Cài đặt để quét mã, hoặc nhập mã nhà thuốc bên dưới.',
    askForCode: 'Hỏi dược sĩ mã Medivi của nhà thuốc',
    codeLabel: 'Mã nhà thuốc',
    codeHint: '8 chữ số in dưới mã QR của nhà thuốc',
    codeInvalid: 'Mã nhà thuốc gồm 8 chữ số',
    blockedTitle: 'Hiện chưa thể thanh toán',
  },
  branch: {
    title: 'Chọn chi nhánh',
    hint: 'Các chi nhánh này dùng chung một tài khoản. Bạn đang ở chi nhánh nào?',
  },
  amount: {
    title: 'Số tiền',
    prompt: 'Nhập số tiền',
    available: 'Khả dụng {{amount}}',
    addNote: 'Thêm nội dung',
    noteTooLong: 'Nội dung tối đa {{limit}} ký tự',
    review: 'Tiếp tục',
  },
  violation: {
    minimum: 'Số tiền tối thiểu là {{limit}}',
    balance: 'Số dư không đủ. Bạn đang có {{limit}}',
    perTransaction: 'Hạn mức mỗi giao dịch là {{limit}}',
    remainingToday: 'Hạn mức hôm nay chỉ còn {{limit}}',
    remainingThisMonth: 'Hạn mức tháng này chỉ còn {{limit}}',
  },
  review: {
    verified: 'Nhà thuốc đã đăng ký',
    payWith: 'Nguồn tiền',
    change: 'Thay đổi',
    changeSource: 'Đổi nguồn tiền',
    note: 'Nội dung',
    fee: 'Phí giao dịch',
    free: 'Miễn phí',
    balanceAfter: 'Số dư sau giao dịch',
    fixedAmount: 'Số tiền do nhà thuốc ấn định',
    submit: 'Thanh toán {{amount}}',
    summary: '{{amount}} đến {{name}}',
    duplicateTitle: 'Bạn vừa trả đúng số tiền này',
    duplicate:
      'Người nhận đã được trả cùng số tiền trong 5 phút qua. Chỉ tiếp tục nếu đây là giao dịch mới.',
    shortfall: 'Bạn còn thiếu {{amount}}',
    topUp: 'Nạp tiền bằng thẻ ngân hàng',
    wallet: 'Ví Medivi',
    walletLocked:
      'Ví của bạn đang bị khóa. Vui lòng liên hệ Medivi để mở khóa.',
  },
  result: {
    success: {
      payment: 'Thanh toán thành công',
      transfer: 'Chuyển tiền thành công',
      other: 'Giao dịch thành công',
    },
    pending: {
      payment: 'Thanh toán đang xử lý',
      transfer: 'Chuyển tiền đang xử lý',
      other: 'Giao dịch đang xử lý',
    },
    failed: {
      payment: 'Thanh toán không thành công',
      transfer: 'Chuyển tiền không thành công',
      other: 'Giao dịch không thành công',
    },
    reversed: {
      payment: 'Thanh toán đã hoàn trả',
      transfer: 'Chuyển tiền đã hoàn trả',
      other: 'Giao dịch đã hoàn trả',
    },
    to: 'đến {{name}}',
    from: 'từ {{name}}',
    pendingHint:
      'Màn hình sẽ tự cập nhật. Bạn có thể thoát, Medivi sẽ thông báo kết quả.',
    paidWith: 'Nguồn tiền',
    newBalance: 'Số dư mới',
    shareFailed: 'Chưa chia sẻ được biên lai. Vui lòng thử lại.',
    tryAgain: 'Thử lại',
    checkingTitle: 'Đang kiểm tra giao dịch',
    doNotPayAgain: 'Vui lòng không thanh toán lại',
    checkingMessage:
      'Kết nối bị gián đoạn trước khi có kết quả, nên giao dịch có thể đã được thực hiện.',
    checkingHint:
      'Medivi sẽ tiếp tục kiểm tra và báo kết quả, kể cả khi bạn thoát hay mở lại ứng dụng.',
    checkLater: 'Kiểm tra sau',
    stillChecking:
      'Giao dịch trước vẫn đang được kiểm tra. Vui lòng chờ kết quả.',
    receipt: 'Biên lai Medivi',
    cancelledTitle: 'Giao dịch chưa được thực hiện',
    nothingTaken: 'Bạn không bị trừ tiền',
    cancelledMessage: 'Yêu cầu chưa hoàn tất nên bạn có thể yên tâm thử lại.',
  },
}
