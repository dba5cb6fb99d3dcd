import type { bankCard as english } from '../en/bank-card'

export const bankCard: typeof english = {
  book: {
    title: 'Sổ thẻ',
    emptyTitle: 'Chưa có thẻ nào được lưu',
    emptyHint:
      'Sau lần đầu thanh toán hoặc nạp tiền bằng thẻ ngân hàng, thẻ sẽ được lưu tại đây.',
    topUp: 'Nạp bằng thẻ ngân hàng',
    savedOn: 'Lưu ngày {{date}}',
    cardLabel: 'thẻ {{bankName}} có số cuối {{lastDigits}}',
    swipeHint: 'Vuốt thẻ sang trái để xóa.',
    privacy:
      'Medivi không lưu số thẻ đầy đủ. Mọi giao dịch đều được ngân hàng xác nhận.',
    delete: 'Xóa',
    deleteLabel: 'Xóa {{card}}',
    deleteTitle: 'Xóa thẻ này?',
    deleteMessage: 'Để dùng lại {{card}}, bạn sẽ cần nhập lại thông tin thẻ.',
    deleteConfirm: 'Xóa thẻ',
    deleted: 'Đã xóa thẻ',
  },
  source: {
    newCard: 'Thẻ ngân hàng mới',
    newCardHint: 'Thẻ ATM nội địa',
    savedCardHint: 'Thẻ ngân hàng đã lưu',
  },
  topUp: {
    title: 'Nạp tiền vào ví',
    wallet: 'Ví Medivi của bạn',
    balance: 'Số dư {{amount}}',
    submit: 'Nạp {{amount}}',
    summary: '{{amount}} vào ví của bạn',
  },
  checkout: {
    processing: 'Ngân hàng chưa trả kết quả. Vui lòng không thanh toán lại.',
    open: 'Mở trang thanh toán',
    openFailed: 'Không mở được trang thanh toán. Vui lòng thử lại.',
    cancel: 'Hủy thanh toán',
    cancelTitle: 'Hủy thanh toán này?',
    cancelMessage:
      'Medivi sẽ kiểm tra để chắc chắn thẻ của bạn chưa bị trừ tiền.',
    keep: 'Tiếp tục chờ',
  },
}
