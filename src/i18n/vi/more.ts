import type { more as english } from '../en/more'

export const more: typeof english = {
  title: 'Thêm',
  addName: 'Thêm họ và tên',
  profile: 'Hồ sơ',
  groups: {
    payments: 'Thanh toán',
    information: 'Thông tin',
    business: 'Dành cho nhà thuốc',
    app: 'Ứng dụng',
  },
  token: 'Token',
  cardBook: 'Sổ thẻ',
  cardCount_one: '{{count}} thẻ',
  cardCount_other: '{{count}} thẻ',
  notifications: 'Thông báo',
  news: 'Tin tức',
  guides: 'Hướng dẫn',
  registerPharmacy: 'Đăng ký nhà thuốc',
  language: 'Ngôn ngữ',
  languageHint: 'Thông báo và tin nhắn SMS cũng dùng ngôn ngữ này.',
  shareApp: 'Chia sẻ ứng dụng',
  feedback: 'Góp ý',
  about: 'Giới thiệu',
  signOut: 'Đăng xuất',
  signOutTitle: 'Đăng xuất khỏi Medivi?',
  signOutMessage:
    'Tiền vẫn an toàn trong ví. Để đăng nhập lại, bạn cần mã xác thực gửi qua tin nhắn.',
}
