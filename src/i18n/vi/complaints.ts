import type { complaints as english } from '../en/complaints'

export const complaints: typeof english = {
  title: 'Khiếu nại',
  newComplaint: 'Tạo khiếu nại',
  empty: {
    title: 'Chưa có khiếu nại',
    hint: 'Nếu giao dịch hoặc khoản quyết toán chưa đúng, hãy báo cho Medivi và theo dõi phản hồi tại đây.',
  },
  status: {
    open: 'Đã gửi',
    inProgress: 'Đang xử lý',
    resolved: 'Đã giải quyết',
  },
  timeline: {
    open: 'Đã gửi đến Medivi',
    inProgress: 'Medivi đang xử lý',
    resolved: 'Đã giải quyết',
  },
  yourMessage: 'Nội dung khiếu nại',
  reply: 'Phản hồi của Medivi',
  noReply: 'Bạn sẽ nhận được thông báo khi có phản hồi.',
  photo: 'Ảnh đính kèm',
  payment: 'Giao dịch liên quan',
  form: {
    heading: 'Bạn gặp vấn đề gì?',
    hint: 'Bộ phận hỗ trợ của Medivi sẽ xem và phản hồi ngay trong ứng dụng.',
    text: 'Mô tả vấn đề',
    textPlaceholder: 'Sự việc, thời gian và số tiền',
    textRequired: 'Vui lòng mô tả vấn đề trước khi gửi.',
    textTooLong: 'Nhập tối đa {{limit}} ký tự.',
    payment: 'Giao dịch liên quan (không bắt buộc)',
    choosePayment: 'Chọn giao dịch',
    noPayments: 'Chưa có giao dịch',
    removePayment: 'Bỏ giao dịch liên quan',
    photo: 'Ảnh (không bắt buộc)',
    photoFailed: 'Vui lòng tải lại ảnh hoặc xóa ảnh.',
    submit: 'Gửi khiếu nại',
    sent: 'Đã gửi khiếu nại',
  },
}
