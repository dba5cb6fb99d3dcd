import type { transactions as english } from '../en/transactions'

export const transactions: typeof english = {
  "types": {
    "pay": "Thanh toán",
    "transfer": "Chuyển tiền",
    "topup": "Nạp tiền",
    "cardLoad": "Nạp thẻ",
    "cardWithdraw": "Rút tiền từ thẻ",
    "cardToWallet": "Thẻ về ví",
    "payout": "Quyết toán"
  },
  "received": "Nhận tiền",
  "accounts": {
    "wallet": "Ví",
    "card": "Thẻ y tế",
    "bankCard": "Thẻ ngân hàng",
    "bankTransfer": "Chuyển khoản",
    "bankAccount": "Tài khoản ngân hàng",
    "nationalId": "Số CCCD",
    "pharmacy": "Nhà thuốc"
  },
  "emptyTitle": "Chưa có giao dịch",
  "emptyHint": "Nạp tiền vào ví để thanh toán tại các nhà thuốc đã đăng ký.",
  "statement": {
    "title": "Sao kê",
    "allTypes": "Mọi loại",
    "typeTitle": "Loại giao dịch",
    "typeLabel": "Loại: {{type}}",
    "moneyIn": "Tiền vào",
    "moneyOut": "Tiền ra",
    "noMatchTitle": "Không có giao dịch phù hợp",
    "noMatchHint": "Hãy chọn thời gian dài hơn hoặc loại giao dịch khác.",
    "clearFilters": "Bỏ bộ lọc"
  },
  "detail": {
    "title": "Chi tiết giao dịch",
    "reference": "Mã giao dịch",
    "time": "Thời gian",
    "type": "Loại giao dịch",
    "source": "Từ",
    "destination": "Đến",
    "note": "Nội dung",
    "fee": "Phí",
    "free": "Miễn phí",
    "balanceAfter": "Số dư sau giao dịch",
    "shareReceipt": "Chia sẻ biên lai",
    "payAgain": "Thanh toán lại",
    "sendAgain": "Chuyển lại",
    "continuePayment": "Tiếp tục thanh toán",
    "reportProblem": "Báo sự cố"
  },
  "pending": {
    "claimTitle": "Đang chờ người nhận",
    "claim": "Tiền được tạm giữ đến khi người nhận xác minh số CCCD trên Medivi.",
    "claimDeadline": "Nếu đến {{time}} chưa có người nhận, tiền sẽ được hoàn về ví của bạn.",
    "gatewayTitle": "Đang chờ thanh toán thẻ",
    "gateway": "Kết quả sẽ hiện tại đây sau khi bạn hoàn tất trên trang thanh toán.",
    "gatewayDeadline": "Hạn thanh toán: {{time}}.",
    "bankTitle": "Đang chờ ngân hàng",
    "bank": "Vui lòng không thực hiện lại. Medivi sẽ báo khi ngân hàng phản hồi và hoàn tiền nếu không thành công.",
    "bankDeadline": "Dự kiến có kết quả trước {{time}}."
  },
  "failureReasons": {
    "declined": "Ngân hàng đã từ chối giao dịch.",
    "cancelled": "Giao dịch đã bị hủy.",
    "expired": "Giao dịch đã quá thời hạn xử lý.",
    "unclaimed": "Người nhận không nhận tiền đúng hạn.",
    "unavailable": "Không kết nối được với ngân hàng."
  },
  "failedTitle": "Giao dịch không thành công",
  "refunded": "Tiền đã được hoàn lại cho bạn.",
  "notCharged": "Bạn không bị trừ tiền.",
  "reversedTitle": "Medivi đã hoàn giao dịch này",
  "reversedOut": "Tiền đã được hoàn lại cho bạn.",
  "reversedIn": "Số tiền này đã được thu hồi khỏi số dư của bạn."
}
