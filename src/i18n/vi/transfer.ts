import type { transfer as english } from '../en/transfer'

export const transfer: typeof english = {
  title: 'Chuyển tiền',
  balance: 'Số dư ví',
  scan: 'Quét mã VietQR',
  destinations: {
    wallet: {
      name: 'Ví Medivi',
      hint: 'Số điện thoại hoặc số ví',
      title: 'Đến ví Medivi',
      field: 'Số điện thoại hoặc số ví',
      required: 'Vui lòng nhập số điện thoại hoặc số ví.',
      arrival: 'Ngay lập tức',
      holder: 'Chủ ví',
      help: 'Tiền đến ngay. Một phần tên được ẩn để bảo vệ chủ ví.',
    },
    card: {
      name: 'Thẻ y tế',
      hint: 'Số thẻ gồm 16 chữ số',
      title: 'Đến thẻ y tế',
      field: 'Số thẻ',
      required: 'Vui lòng nhập số thẻ.',
      arrival: 'Ngay lập tức',
      holder: 'Chủ thẻ',
      help: 'Nhập 16 chữ số ở mặt trước thẻ. Bạn không cần cầm thẻ.',
    },
    bankAccount: {
      name: 'Tài khoản ngân hàng',
      hint: 'Mọi ngân hàng tại Việt Nam',
      title: 'Đến số tài khoản',
      field: 'Số tài khoản',
      required: 'Vui lòng nhập số tài khoản.',
      arrival: 'Khoảng 1 phút',
      holder: 'Chủ tài khoản',
      help: 'Hãy kiểm tra kỹ tên người nhận. Tiền đã chuyển đến ngân hàng không thể thu hồi.',
    },
    bankCard: {
      name: 'Thẻ ngân hàng',
      hint: 'Thẻ ATM nội địa',
      title: 'Đến thẻ ngân hàng',
      field: 'Số thẻ',
      required: 'Vui lòng nhập số thẻ.',
      arrival: 'Khoảng 1 phút',
      holder: 'Chủ thẻ',
      help: 'Dùng thẻ ATM có số bắt đầu bằng 9704. Medivi không lưu số thẻ đầy đủ.',
    },
    nationalId: {
      name: 'Số CCCD',
      hint: 'Giữ đến khi có người nhận',
      title: 'Đến số CCCD',
      field: 'Số CCCD',
      required: 'Vui lòng nhập số CCCD.',
      arrival: 'Khi xác thực CCCD',
    },
  },
  recent: {
    title: 'Người nhận gần đây',
    emptyTitle: 'Chưa có người nhận nào',
    emptyHint: 'Người nhận sẽ hiện ở đây sau lần chuyển tiền đầu tiên.',
  },
  bank: {
    label: 'Ngân hàng',
    placeholder: 'Chọn ngân hàng',
    search: 'Tìm theo tên',
    required: 'Vui lòng chọn ngân hàng.',
    noMatchTitle: 'Không tìm thấy ngân hàng',
    noMatchHint: 'Hãy thử tên viết tắt, ví dụ VCB.',
    useLetters: 'Số tài khoản có chữ cái?',
    useDigits: 'Dùng bàn phím số',
  },
  recipient: {
    check: 'Kiểm tra tên',
    checking: 'Đang kiểm tra tên…',
  },
  nationalId: {
    placeholder: '12 chữ số trên thẻ CCCD',
    repeat: 'Nhập lại số CCCD',
    repeatRequired: 'Vui lòng nhập lại số để tránh nhầm lẫn.',
    mismatch: 'Hai số không khớp nhau.',
    stepsTitle: 'Cách nhận tiền',
    steps: {
      hold: 'Medivi giữ khoản tiền cho số CCCD này.',
      claim: 'Người nhận xác thực CCCD trên Medivi và nhận tiền.',
      refund:
        'Quá hạn nhận, tiền được hoàn về ví của bạn. Hạn nhận hiện ra sau khi chuyển.',
    },
    noLookup: 'Không tra được tên, nên hãy soát kỹ từng số.',
  },
  scanned: {
    notPharmacyTitle: 'Không phải nhà thuốc đã đăng ký',
    notPharmacyMessage:
      'Đây là giao dịch chuyển tiền từ ví. Chỉ chuyển khi bạn biết rõ người nhận.',
    fixedAmount: 'Số tiền do mã QR ấn định',
  },
  review: {
    title: 'Xác nhận chuyển tiền',
    submit: 'Chuyển {{amount}}',
    arrival: 'Thời gian nhận',
  },
  claim: {
    share: 'Gửi hướng dẫn nhận tiền',
    message:
      'Tôi đã chuyển {{amount}} đến số CCCD của bạn ({{nationalId}}) qua Medivi. Để nhận tiền:\n1. Cài ứng dụng Medivi và đăng nhập bằng số điện thoại.\n2. Mở mục Thêm, chạm vào tên của bạn và xác thực CCCD.\nCCCD cần được xác thực trước {{deadline}}. Mã giao dịch: {{reference}}.',
  },
}
