import type { token as english } from '../en/token'

export const token: typeof english = {
  title: 'Token',
  keypad: {
    delete: 'Xóa số cuối',
    pinProgress: 'Đã nhập {{entered}} trên {{total}} số',
    checking: 'Đang kiểm tra',
  },
  sheet: {
    title: 'Nhập mã PIN Token',
    forgotPin: 'Quên mã PIN?',
    codeSpent: 'Mã bảo mật tiếp theo sẵn sàng sau {{time}}',
  },
  wrongPin_one: 'Mã PIN không đúng. Còn {{count}} lần thử trước khi bị khóa.',
  wrongPin_other: 'Mã PIN không đúng. Còn {{count}} lần thử.',
  locked: {
    title: 'Token đang tạm khóa',
    message: 'Mã PIN đã bị nhập sai nhiều lần.\nTiền của bạn vẫn an toàn.',
    countdown: 'Bạn có thể thử lại sau',
  },
  restriction: {
    title: 'Giới hạn đến {{time}}',
    message: 'Mã PIN vừa được đặt lại. {{limitText}}',
    blocked: 'Chưa thể thực hiện vì mã PIN vừa được đặt lại.',
    limit:
      'Bạn chỉ có thể thanh toán tại nhà thuốc, tổng cộng tối đa {{amount}}.',
    limitWithoutAmount:
      'Bạn chỉ có thể thanh toán tại nhà thuốc, với tổng số tiền có giới hạn.',
  },
  intro: {
    first: {
      title: 'Bảo vệ tiền bằng mã PIN',
      message: 'Mỗi giao dịch được xác nhận bằng mã PIN 6 số mà chỉ bạn biết.',
      action: 'Thiết lập Token',
    },
    move: {
      title: 'Dùng Token trên điện thoại này',
      message:
        'Token của bạn đang ở điện thoại khác. Nhập mã PIN hiện tại để chuyển sang máy này; máy cũ sẽ không thanh toán được nữa.',
      action: 'Chuyển Token sang máy này',
    },
    onePhone: 'Chỉ dùng được trên điện thoại này',
    noSms: 'Không phải chờ SMS tại quầy',
    locks: 'Tự khóa khi nhập sai nhiều lần',
  },
  code: {
    label: 'Mã hiện tại',
    accessibilityLabel: 'Mã hiện tại: {{digits}}',
    changesIn: 'Đổi mã sau {{seconds}} giây',
    hint: 'Medivi tự gửi mã này kèm mỗi giao dịch. Tuyệt đối không đọc mã này hay mã PIN cho bất kỳ ai.',
    active: 'Đang dùng trên máy này',
  },
  actions: {
    changePin: 'Đổi mã PIN',
    changePinHint: 'Bằng mã PIN hiện tại',
    forgotPin: 'Quên mã PIN',
    forgotPinHint: 'Đặt lại bằng mã SMS',
  },
  biometry: {
    face: 'Xác nhận bằng khuôn mặt',
    fingerprint: 'Xác nhận bằng vân tay',
    hint: 'Thay cho việc nhập mã PIN',
    enableSummary: 'Để lần sau xác nhận không cần nhập mã',
    prompt: 'Xác nhận bằng Token Medivi',
    unavailable: 'Chưa xác thực được. Vui lòng nhập mã PIN.',
    invalidated:
      'Xác nhận bằng vân tay hoặc khuôn mặt đã tắt vì cài đặt khóa máy thay đổi. Bạn có thể bật lại ở bên dưới.',
    invalidatedInSheet:
      'Cài đặt khóa máy đã thay đổi, hãy nhập mã PIN. Để bật lại vân tay hoặc khuôn mặt, vào Thêm, chọn Token.',
  },
  setup: {
    title: 'Thiết lập Token',
    nameTitle: 'Họ và tên của bạn là gì?',
    nameHint: 'Người chuyển tiền sẽ thấy tên này để biết đúng là bạn.',
    nameLabel: 'Họ và tên',
    namePlaceholder: 'Như trên thẻ CCCD',
    nameRequired: 'Vui lòng nhập họ và tên.',
    currentPin: 'Nhập mã PIN hiện tại',
    currentPinHint: 'Mã 6 số bạn dùng để xác nhận giao dịch',
    newPin: 'Tạo mã PIN 6 số',
    newPinHint: 'Tránh dùng ngày sinh và dãy số dễ đoán',
    repeatedPin: 'Nhập lại mã PIN mới',
    repeatedPinHint: 'Để chắc chắn bạn không nhập nhầm',
    mismatch: 'Hai mã PIN không khớp. Vui lòng tạo lại mã PIN.',
    step: 'Bước {{stepNumber}}/{{stepCount}}',
    doneTitle: 'Token đã sẵn sàng',
    doneMessage: 'Hãy dùng mã PIN để xác nhận giao dịch trên điện thoại này.',
    changedTitle: 'Đã đổi mã PIN',
  },
  reset: {
    title: 'Đặt lại mã PIN qua SMS',
    message: 'Medivi sẽ gửi mã 6 số đến số điện thoại bạn dùng để đăng nhập.',
    warningTitle_one: 'Giao dịch bị giới hạn trong {{count}} giờ sau đó',
    warningTitle_other: 'Giao dịch bị giới hạn trong {{count}} giờ sau đó',
    warningTitleWithoutHours: 'Giao dịch bị giới hạn một thời gian sau đó',
    warning: '{{limitText}} Điều này bảo vệ bạn nếu SIM bị chiếm đoạt.',
    sendCode: 'Gửi mã',
  },
}
