import type { profile as english } from '../en/profile'

export const profile: typeof english = {
  title: 'Hồ sơ cá nhân',
  phone: 'Số điện thoại',
  name: {
    label: 'Họ và tên',
    missing: 'Thêm họ và tên',
    edit: 'Sửa',
    editLabel: 'Sửa họ và tên',
    title: 'Họ và tên của bạn',
    hint: 'Nhập đúng như trên thẻ CCCD.',
    required: 'Vui lòng nhập họ và tên.',
  },
  identity: {
    title: 'Xác thực CCCD',
    number: 'Số CCCD',
    submittedAt: 'Đã gửi',
    none: {
      title: 'Chưa xác thực',
      message: 'Xác thực để nhận tiền được chuyển đến số CCCD của bạn.',
      action: 'Xác thực ngay',
    },
    pending: {
      title: 'Chờ duyệt',
      message:
        'Medivi đang kiểm tra CCCD. Bạn sẽ nhận thông báo khi có kết quả.',
      action: 'Sửa thông tin',
    },
    verified: {
      title: 'Đã xác thực',
      message: 'Tiền chuyển đến số CCCD của bạn sẽ vào thẳng ví.',
    },
    rejected: {
      title: 'Bị từ chối',
      message: 'Không thể xác thực CCCD: {{reason}}',
      action: 'Gửi lại',
    },
  },
  submission: {
    title: 'Xác thực CCCD',
    intro:
      'Medivi đối chiếu ảnh với họ tên và số CCCD. Chỉ nhân viên Medivi xem được ảnh.',
    numberRequired: 'Vui lòng nhập 12 chữ số trên thẻ CCCD.',
    photo: 'Mặt trước thẻ CCCD',
    photoHint: 'Chụp đủ bốn góc, đủ sáng và không bị lóa.',
    photoRequired: 'Vui lòng thêm ảnh thẻ CCCD.',
    submit: 'Gửi xác thực',
  },
}
