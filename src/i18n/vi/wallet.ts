import type { wallet as english } from '../en/wallet'

export const wallet: typeof english = {
  tabs: {
    wallet: 'Ví',
    card: 'Thẻ',
    map: 'Bản đồ',
    pharmacy: 'Nhà thuốc',
    more: 'Thêm',
  },
  balance: 'Số dư ví',
  hideBalance: 'Ẩn số dư',
  showBalance: 'Hiện số dư',
  balanceUnknown: 'Chưa có thông tin số dư',
  balanceHidden: 'Số dư đang ẩn',
  notifications: 'Thông báo',
  unreadNotifications: 'Thông báo, {{unreadCount}} chưa đọc',
  payQr: 'Quét QR',
  transfer: 'Chuyển tiền',
  topUpGuide: 'Nạp tiền',
  recentActivity: 'Giao dịch gần đây',
  contactSupport: 'Liên hệ',
  lockedTitle: 'Ví đang bị khóa',
  lockedMessage:
    'Ví vẫn nhận được tiền nhưng không thể thanh toán hay chuyển tiền.',
  info: {
    title: 'Thông tin ví',
    active: 'Hoạt động',
    locked: 'Bị khóa',
    accountNo: 'Số ví',
    holderName: 'Chủ ví',
    limits: 'Hạn mức chi tiêu',
    perTransaction: 'Mỗi giao dịch',
    perDay: 'Mỗi ngày',
    perMonth: 'Mỗi tháng',
    usedToday: 'Đã dùng hôm nay',
    usedThisMonth: 'Đã dùng tháng này',
    remaining: 'Còn lại',
    limitsNote:
      'Hạn mức ngày được tính lại từ 00:00, giờ Việt Nam. Giao dịch đang xử lý được tính vào hạn mức, giao dịch thất bại thì không.',
  },
  topUp: {
    title: 'Hướng dẫn nạp tiền',
    bankCard: 'Nạp bằng thẻ ngân hàng',
    bankCardHint: 'Tiền vào ví ngay, miễn phí',
    bankTransfer: 'Hoặc chuyển khoản ngân hàng',
    qrLabel: 'Mã VietQR để nạp tiền vào ví',
    qrHint:
      'Quét bằng ứng dụng ngân hàng bất kỳ. Người thân có thể dùng mã này để nạp tiền giúp bạn.',
    bank: 'Ngân hàng',
    accountNo: 'Số tài khoản',
    holderName: 'Chủ tài khoản',
    transferNote: 'Nội dung (số ví của bạn)',
    noteWarning:
      'Hãy ghi đúng nội dung chuyển khoản để tiền vào đúng ví của bạn.',
    share: 'Chia sẻ thông tin nạp tiền',
    shareText:
      'Chuyển khoản để nạp tiền vào ví Medivi\nNgân hàng: {{bankName}}\nSố tài khoản: {{accountNo}}\nChủ tài khoản: {{holderName}}\nNội dung: {{transferNote}}',
  },
}
