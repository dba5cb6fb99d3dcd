export const transactions = {
  "types": {
    "pay": "Payment",
    "transfer": "Transfer",
    "topup": "Top-up",
    "cardLoad": "Card load",
    "cardWithdraw": "Card withdrawal",
    "cardToWallet": "Card to wallet",
    "payout": "Payout"
  },
  "received": "Received",
  "accounts": {
    "wallet": "Wallet",
    "card": "Health card",
    "bankCard": "Bank card",
    "bankTransfer": "Bank transfer",
    "bankAccount": "Bank account",
    "nationalId": "ID number",
    "pharmacy": "Pharmacy"
  },
  "emptyTitle": "No transactions yet",
  "emptyHint": "Top up your wallet to pay at any registered pharmacy.",
  "statement": {
    "title": "Statement",
    "allTypes": "All types",
    "typeTitle": "Transaction type",
    "typeLabel": "Type: {{type}}",
    "moneyIn": "Money in",
    "moneyOut": "Money out",
    "noMatchTitle": "No matching transactions",
    "noMatchHint": "Try a longer period or another type.",
    "clearFilters": "Clear filters"
  },
  "detail": {
    "title": "Transaction detail",
    "reference": "Reference",
    "time": "Time",
    "type": "Type",
    "source": "From",
    "destination": "To",
    "note": "Note",
    "fee": "Fee",
    "free": "Free",
    "balanceAfter": "Balance after",
    "shareReceipt": "Share receipt",
    "payAgain": "Pay again",
    "sendAgain": "Send again",
    "continuePayment": "Continue payment",
    "reportProblem": "Report a problem"
  },
  "pending": {
    "claimTitle": "Waiting for the recipient",
    "claim": "The money is held until they verify their ID number in Medivi.",
    "claimDeadline": "If it is unclaimed on {{time}}, it returns to your wallet.",
    "gatewayTitle": "Waiting for the card payment",
    "gateway": "The result appears here once you finish on the payment page.",
    "gatewayDeadline": "You have until {{time}}.",
    "bankTitle": "Waiting for the bank",
    "bank": "Do not send it again. We will notify you when the bank answers, and refund you if it fails.",
    "bankDeadline": "We expect an answer by {{time}}."
  },
  "failureReasons": {
    "declined": "The bank declined it.",
    "cancelled": "It was cancelled.",
    "expired": "It was not completed in time.",
    "unclaimed": "The recipient did not claim it in time.",
    "unavailable": "The bank could not be reached."
  },
  "failedTitle": "This did not go through",
  "refunded": "The money is back in your balance.",
  "notCharged": "You were not charged.",
  "reversedTitle": "Reversed by Medivi",
  "reversedOut": "The money was returned to you.",
  "reversedIn": "The money was taken back from your balance."
}
