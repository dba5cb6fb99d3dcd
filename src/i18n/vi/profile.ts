import type { profile as english } from '../en/profile'

export const profile: typeof english = {
  title: 'Hồ sơ cá nhân',
  details: 'Thông tin của bạn',
  phone: 'Số điện thoại',
  name: {
    label: 'Họ và tên',
    missing: 'Thêm họ và tên',
    title: 'Họ và tên của bạn',
    hint: 'Nhập đúng như trên thẻ căn cước.',
    required: 'Vui lòng nhập họ và tên.',
  },
  identity: {
    title: 'Xác thực căn cước',
    number: 'Số căn cước',
    submittedAt: 'Đã gửi',
    none: {
      badge: 'Chưa xác thực',
      message: 'Xác thực để nhận tiền được chuyển đến số căn cước của bạn.',
      action: 'Xác thực ngay',
    },
    pending: {
      badge: 'Đang duyệt',
      message: 'Medivi đang kiểm tra căn cước. Bạn sẽ nhận thông báo khi có kết quả.',
      action: 'Sửa thông tin',
    },
    verified: {
      badge: 'Đã xác thực',
      message: 'Tiền chuyển đến số căn cước của bạn sẽ vào thẳng ví.',
    },
    rejected: {
      badge: 'Bị từ chối',
      message: 'Không thể xác thực căn cước: {{reason}}',
      action: 'Gửi lại',
    },
  },
  submission: {
    title: 'Xác thực căn cước',
    intro: 'Medivi đối chiếu ảnh với họ tên và số căn cước. Chỉ nhân viên Medivi xem được ảnh.',
    numberRequired: 'Vui lòng nhập 12 chữ số trên thẻ căn cước.',
    photo: 'Mặt trước thẻ căn cước',
    photoHint: 'Chụp đủ bốn góc, đủ sáng và không bị lóa.',
    photoRequired: 'Vui lòng thêm ảnh thẻ căn cước.',
    submit: 'Gửi xác thực',
  },
}
