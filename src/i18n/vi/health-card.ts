import type { healthCard as english } from '../en/health-card'

export const healthCard: typeof english = {
  title: 'Thẻ y tế',
  name: 'Thẻ y tế {{number}}',
  balance: 'Số dư thẻ',
  faceLabel: 'Thẻ y tế của {{name}}, số cuối {{lastDigits}}. Số dư {{balance}}',
  status: {
    linked: 'Đã liên kết',
    notLinked: 'Chưa liên kết',
    locked: 'Bị khóa',
  },
  actions: {
    read: 'Chạm thẻ',
    link: 'Liên kết thẻ',
    load: 'Nạp tiền',
    withdraw: 'Rút tiền',
    toWallet: 'Về ví',
    financialHistory: 'Lịch sử tài chính',
    nonFinancialHistory: 'Lịch sử phi tài chính',
    limits: 'Hạn mức',
    limitsValue: '{{amount}}/ngày',
    changePassword: 'Đổi mật khẩu',
    unlink: 'Hủy liên kết thẻ',
  },
  unlinked: {
    title: 'Liên kết thẻ y tế của bạn',
    pay: 'Trả tiền thuốc chỉ với một chạm',
    move: 'Chuyển tiền giữa thẻ và ví',
    history: 'Theo dõi mọi giao dịch của thẻ',
    noCard: 'Chưa có thẻ? Liên hệ Medivi',
  },
  notice: {
    lockedTitle: 'Thẻ đang bị khóa',
    locked: 'Tiền của bạn vẫn an toàn. Vui lòng liên hệ Medivi để mở khóa thẻ.',
    contact: 'Liên hệ',
    nfcOffTitle: 'NFC đang tắt',
    nfcOff: 'Bật NFC trong Cài đặt để chạm thẻ.',
    noNfcTitle: 'Điện thoại không có NFC',
    noNfc: 'Máy không đọc được thẻ. Bạn vẫn có thể chuyển tiền đến số thẻ.',
    transfer: 'Chuyển tiền',
    notUpdatedTitle: 'Thẻ sẽ cập nhật ở lần chạm sau',
    notUpdated:
      'Lần chạm bị gián đoạn nên thẻ có thể còn lưu số dư cũ. Kết quả ở trên vẫn chính xác.',
  },
  tap: {
    prompt: 'Áp thẻ y tế vào điện thoại',
    retry: 'Thử lại',
    waiting: {
      title: 'Chạm thẻ',
      message: 'Áp sát thẻ vào phía trên mặt lưng điện thoại và giữ yên.',
    },
    reading: { title: 'Đang đọc thẻ', message: 'Vui lòng giữ yên thẻ.' },
    done: { title: 'Hoàn tất', message: 'Bạn có thể nhấc thẻ ra.' },
    removed: {
      title: 'Thẻ bị nhấc ra quá sớm',
      message: 'Chưa có gì thay đổi. Hãy giữ yên thẻ đến khi thấy Hoàn tất.',
    },
    wrongCard: {
      title: 'Không đúng thẻ',
      message:
        'Chưa có gì thay đổi. Hãy kiểm tra bạn đang cầm đúng thẻ y tế Medivi.',
    },
    notVerified: {
      title: 'Không xác thực được thẻ',
      message:
        'Chưa có gì thay đổi. Hãy thử lại, nếu vẫn lỗi vui lòng liên hệ Medivi.',
    },
    timeout: {
      title: 'Đã hết thời gian chờ',
      message: 'Chưa có gì thay đổi. Hãy cầm sẵn thẻ và thử lại.',
    },
    unreachable: {
      title: 'Không có kết nối',
      message:
        'Chưa có gì thay đổi. Kiểm tra Wi-Fi hoặc dữ liệu di động rồi thử lại.',
    },
    disabled: {
      title: 'NFC đang tắt',
      message: 'Bật NFC trong Cài đặt rồi thử lại.',
    },
    unsupported: {
      title: 'Điện thoại không có NFC',
      message: 'Vui lòng dùng điện thoại đọc được thẻ.',
    },
  },
  details: {
    title: 'Thông tin thẻ',
    holder: 'Chủ thẻ',
    cardNo: 'Số thẻ',
    link: 'Ví',
    linkState: {
      own: 'Đã liên kết ví của bạn',
      other: 'Đã liên kết ví khác',
      none: 'Chưa liên kết',
    },
    records: 'Giao dịch gần đây trên thẻ',
    noRecords: 'Chưa có giao dịch',
    noRecordsHint: 'Nạp tiền vào thẻ để bắt đầu sử dụng.',
  },
  password: {
    title: 'Nhập mật khẩu thẻ',
    hint: 'Mật khẩu ban đầu được gửi qua SMS',
  },
  link: {
    title: 'Liên kết thẻ',
    summary: 'Liên kết thẻ y tế với ví của bạn',
    doneTitle: 'Liên kết thẻ thành công',
    done: 'Giờ bạn có thể dùng thẻ này để thanh toán tại nhà thuốc.',
  },
  unlink: {
    title: 'Hủy liên kết thẻ này?',
    message:
      'Số dư {{balance}} vẫn ở trong thẻ. Để liên kết lại, bạn cần thẻ và mật khẩu thẻ.',
    confirm: 'Hủy liên kết',
    cancel: 'Giữ liên kết',
    summary: 'Hủy liên kết thẻ y tế {{number}}',
  },
  changePassword: {
    title: 'Đổi mật khẩu',
    current: 'Nhập mật khẩu thẻ hiện tại',
    new: 'Tạo mật khẩu mới',
    currentHint: 'Vui lòng cầm sẵn thẻ y tế',
    newHint: '6 chữ số mà người khác khó đoán',
    repeat: 'Nhập lại mật khẩu mới',
    repeatHint: 'Sau đó chạm thẻ để lưu',
    unchanged: 'Mật khẩu mới phải khác mật khẩu hiện tại.',
    unknownOutcome:
      'Chưa rõ mật khẩu đã đổi hay chưa. Hãy thử lại; nếu mật khẩu cũ bị từ chối, hãy dùng mật khẩu mới.',
    mismatch: 'Mật khẩu không khớp. Vui lòng tạo lại mật khẩu mới.',
    doneTitle: 'Đổi mật khẩu thành công',
    done: 'Từ bây giờ hãy dùng mật khẩu mới.',
  },
  movement: {
    load: { title: 'Nạp tiền vào thẻ', submit: 'Nạp {{amount}}' },
    withdraw: { title: 'Rút về ngân hàng', submit: 'Rút {{amount}}' },
    toWallet: { title: 'Chuyển từ thẻ về ví', submit: 'Chuyển {{amount}}' },
    cardReady: 'Bạn sẽ chạm thẻ y tế để xác nhận',
    withdrawalHelp:
      'Tiền được chuyển miễn phí từ thẻ y tế đến tài khoản này. Hãy kiểm tra tên chủ tài khoản trước khi tiếp tục.',
    updatedBalance: 'Trong thẻ hiện có {{amount}}.',
    ownWallet: 'Ví của bạn',
  },
  event: {
    load: 'Nạp tiền vào thẻ',
    withdraw: 'Rút tiền',
    pay: 'Thanh toán',
    toWallet: 'Chuyển về ví',
    transferIn: 'Nhận tiền',
    reversal: 'Hoàn giao dịch',
    read: 'Đọc thẻ',
    link: 'Liên kết ví',
    unlink: 'Hủy liên kết ví',
    pwdChange: 'Đổi mật khẩu',
    limitChange: 'Đổi hạn mức',
    lock: 'Khóa thẻ',
    unlock: 'Mở khóa thẻ',
    pwdReset: 'Medivi cấp lại mật khẩu',
    replace: 'Cấp lại thẻ',
  },
  history: {
    financial: {
      emptyTitle: 'Thẻ chưa có giao dịch',
      emptyHint: 'Giao dịch của thẻ sẽ hiện ở đây.',
    },
    nonFinancial: {
      emptyTitle: 'Thẻ chưa có hoạt động',
      emptyHint: 'Các lần đọc thẻ sẽ hiện ở đây.',
    },
  },
  limits: {
    title: 'Hạn mức thẻ',
    perTxLimit: 'Mỗi giao dịch',
    dailyLimit: 'Mỗi ngày',
    usedToday: 'Đã dùng hôm nay',
    hint: 'Hạn mức thấp giúp bảo vệ tiền của bạn khi mất thẻ. Hạn mức ngày được tính lại từ 00:00, giờ Việt Nam.',
    summary: '{{name}}: {{amount}}',
    saved: 'Đã đổi hạn mức',
  },
}
