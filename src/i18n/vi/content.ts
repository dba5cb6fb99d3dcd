import type { content as english } from '../en/content'

export const content: typeof english = {
  news: {
    title: 'Tin tức',
    latest: 'Mới nhất',
    read: 'Đọc tiếp',
    emptyTitle: 'Chưa có tin tức',
    emptyHint: 'Các thông tin mới từ Medivi sẽ hiện tại đây.',
  },
  guides: {
    title: 'Hướng dẫn',
    articleTitle: 'Hướng dẫn',
    audience: { customer: 'Khách hàng', pharmacy: 'Nhà thuốc' },
    emptyTitle: 'Chưa có hướng dẫn',
    emptyHint: 'Nếu có thắc mắc, hãy gửi góp ý cho Medivi.',
    helpTitle: 'Bạn cần hỗ trợ thêm?',
    helpHint: 'Hãy nhắn cho Medivi',
  },
  article: {
    missingTitle: 'Bài viết này không còn nữa',
    missingHint: 'Quay lại để xem danh sách mới nhất.',
  },
  feedback: {
    title: 'Góp ý',
    heading: 'Medivi cần cải thiện điều gì?',
    hint: 'Medivi đọc mọi góp ý và sẽ gọi cho bạn khi cần thêm thông tin.',
    transactionTitle: 'Báo sự cố',
    transactionHeading: 'Bạn gặp vấn đề gì?',
    label: 'Nội dung',
    placeholder: 'Nhập nội dung góp ý',
    safety: 'Không ghi mã PIN hay mã SMS.',
    required: 'Vui lòng nhập nội dung trước khi gửi.',
    tooLong: 'Nhập tối đa {{limit}} ký tự.',
    offline: 'Kết nối lại để gửi góp ý.',
    send: 'Gửi góp ý',
    sentTitle: 'Cảm ơn bạn',
    sentMessage: 'Góp ý của bạn đã được gửi đến Medivi.',
  },
  share: {
    failed: 'Không chia sẻ được. Vui lòng thử lại.',
    message:
      'Tôi đang trả tiền thuốc bằng Medivi, chỉ cần quét mã tại nhà thuốc là xong. Tải ứng dụng: {{url}}',
  },
  about: {
    title: 'Giới thiệu',
    tagline: 'Ví thanh toán tại nhà thuốc',
    version: 'Phiên bản {{version}}',
    credits: 'Nguồn dữ liệu và bản quyền',
    map: 'Đường bờ biển và hải đảo',
    places: 'Địa danh và trung tâm tỉnh thành',
    banks: 'Danh sách ngân hàng',
    typeface: 'Phông chữ',
    icons: 'Biểu tượng',
  },
}
