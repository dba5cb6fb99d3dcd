export const system = {
  errors: {
    noResponse:
      "We couldn't reach Medivi. Check your connection and try again.",
    unexpected: 'Something went wrong. Please try again.',
  },
  moneyBlocked: {
    offline: "You're offline. Reconnect to pay or transfer.",
    rooted: 'Payments are blocked on a rooted or jailbroken phone.',
  },
  rooted: {
    title: "This phone isn't safe for payments",
    message:
      'It is rooted or jailbroken, so other apps could read your PIN. You can still see your balance and statement. To pay or transfer, sign in on another phone.',
    dismiss: 'I understand',
  },
  crash: {
    title: 'Something went wrong',
    hint: 'Your money is safe. If you were paying, check your statement before you pay again.',
  },
  notFound: {
    title: "We couldn't open this link",
    hint: 'It may be incomplete, or need a newer version of Medivi.',
    goHome: 'Go to my wallet',
  },
}
