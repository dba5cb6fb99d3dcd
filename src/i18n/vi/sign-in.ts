import type { signIn as english } from '../en/sign-in'

export const signIn: typeof english = {
  title: 'Trả tiền thuốc\nvới Medivi',
  subtitle: 'Nhập số điện thoại để nhận mã xác thực 6 số qua tin nhắn.',
  sessionExpired:
    'Phiên đăng nhập đã kết thúc, hoặc số của bạn vừa đăng nhập trên điện thoại khác.',
  phoneLabel: 'Số điện thoại',
  phoneRequired: 'Vui lòng nhập số điện thoại di động.',
  sendCode: 'Gửi mã',
  codeTitle: 'Nhập mã xác thực',
  codeSubtitle: 'Mã 6 số đã được gửi đến {{phone}}.',
  codeLabel: 'Mã xác thực 6 số',
  codeIncomplete: 'Vui lòng nhập đủ 6 số.',
  codeWarning: 'Không đọc mã này cho bất kỳ ai, kể cả nhân viên Medivi.',
  resend: 'Gửi lại mã',
  resendCountdown: 'Gửi lại mã sau {{time}}',
  resent: 'Đã gửi mã mới',
  submit: 'Đăng nhập',
}
