export const signIn = {
  title: 'Pay for medicine\nwith Medivi',
  subtitle: "Enter your phone number and we'll text you a 6-digit code.",
  sessionExpired:
    'You were signed out because the session ended or your number signed in on another phone.',
  phoneLabel: 'Phone number',
  phoneRequired: 'Enter your mobile number.',
  sendCode: 'Send code',
  codeTitle: 'Enter the code',
  codeSubtitle: 'We sent a 6-digit code to {{phone}}.',
  codeLabel: '6-digit code',
  codeIncomplete: 'Enter all 6 digits of the code.',
  codeWarning: 'Never share this code, even with Medivi staff.',
  resend: 'Send a new code',
  resendCountdown: 'Send a new code in {{time}}',
  resent: 'We sent a new code',
  submit: 'Sign in',
}
