export const system = {
  errors: {
    noResponse:
      'Không kết nối được với Medivi. Vui lòng kiểm tra mạng và thử lại.',
    unexpected: 'Đã có lỗi xảy ra. Vui lòng thử lại.',
  },
  moneyBlocked: {
    offline:
      'Không có kết nối. Vui lòng kết nối lại để thanh toán hoặc chuyển tiền.',
    rooted: 'Không thể giao dịch trên điện thoại đã root hoặc jailbreak.',
  },
  rooted: {
    title: 'Điện thoại này không an toàn để giao dịch',
    message:
      'Điện thoại đã bị root hoặc jailbreak nên ứng dụng khác có thể đọc mã PIN của bạn. Bạn vẫn xem được số dư và sao kê. Để thanh toán hoặc chuyển tiền, vui lòng đăng nhập trên điện thoại khác.',
    dismiss: 'Tôi đã hiểu',
  },
  crash: {
    title: 'Đã có lỗi xảy ra',
    hint: 'Tiền của bạn vẫn an toàn. Nếu đang thanh toán, vui lòng xem sao kê trước khi thanh toán lại.',
  },
  notFound: {
    title: 'Không mở được liên kết này',
    hint: 'Liên kết có thể bị thiếu hoặc cần phiên bản Medivi mới hơn.',
    goHome: 'Về ví của tôi',
  },
}
