export const token = {
  title: 'Token',
  keypad: {
    delete: 'Delete the last digit',
    pinProgress: '{{entered}} of {{total}} digits entered',
    checking: 'Checking',
  },
  sheet: {
    title: 'Enter your token PIN',
    forgotPin: 'Forgot PIN?',
    codeSpent: 'Your next security code is ready in {{time}}',
  },
  wrongPin_one: 'Wrong PIN. {{count}} attempt left before the token locks.',
  wrongPin_other: 'Wrong PIN. {{count}} attempts left.',
  locked: {
    title: 'Your token is locked',
    message: 'The PIN was wrong too many times.\nYour money is safe.',
    countdown: 'You can try again in',
  },
  restriction: {
    title: 'Limited until {{time}}',
    message: 'Your PIN was reset. {{limitText}}',
    blocked: 'Not available yet, because your PIN was just reset.',
    limit: 'You can only pay pharmacies, up to {{amount}} in total.',
    limitWithoutAmount: 'You can only pay pharmacies, up to a limited total.',
  },
  intro: {
    first: {
      title: 'Protect your money with a PIN',
      message:
        'You confirm every payment with a 6-digit PIN that only you know.',
      action: 'Set up token',
    },
    move: {
      title: 'Use your token on this phone',
      message:
        'Your token is on another phone. Enter your current PIN to move it here; the other phone can then no longer pay.',
      action: 'Move token to this phone',
    },
    onePhone: 'Works only on this phone',
    noSms: 'No waiting for an SMS at the counter',
    locks: 'Locks after repeated wrong PINs',
  },
  code: {
    label: 'Current code',
    accessibilityLabel: 'Current code: {{digits}}',
    changesIn: 'Changes in {{seconds}} s',
    hint: 'Medivi adds this code to each payment for you. Never read it or your PIN to anyone.',
    active: 'Active on this phone',
  },
  actions: {
    changePin: 'Change PIN',
    changePinHint: 'With your current PIN',
    forgotPin: 'Forgot PIN',
    forgotPinHint: 'Reset it with an SMS code',
  },
  biometry: {
    face: 'Confirm with face recognition',
    fingerprint: 'Confirm with fingerprint',
    hint: 'Instead of typing your PIN',
    enableSummary: 'To confirm without typing it next time',
    prompt: 'Confirm with your Medivi token',
    unavailable: "That didn't work. Type your PIN instead.",
    invalidated:
      "Face or fingerprint confirmation is off because this phone's lock settings changed. You can turn it on again below.",
    invalidatedInSheet:
      "This phone's lock settings changed, so type your PIN. To turn face or fingerprint back on, open More, then Token.",
  },
  setup: {
    title: 'Set up token',
    nameTitle: 'What is your full name?',
    nameHint: 'People who send you money see it, so they know it is you.',
    nameLabel: 'Full name',
    namePlaceholder: 'As on your ID card',
    nameRequired: 'Enter your full name.',
    currentPin: 'Enter your current PIN',
    currentPinHint: 'The 6 digits you confirm payments with',
    newPin: 'Choose a 6-digit PIN',
    newPinHint: 'Avoid your birthday and simple sequences',
    repeatedPin: 'Enter the new PIN again',
    repeatedPinHint: 'To be sure it is the one you meant',
    mismatch: "The two PINs don't match. Choose your PIN again.",
    step: 'Step {{stepNumber}} of {{stepCount}}',
    doneTitle: 'Your token is ready',
    doneMessage: 'Confirm payments on this phone with your PIN.',
    changedTitle: 'Your PIN is changed',
  },
  reset: {
    title: 'Reset your PIN by SMS',
    message:
      'We will send a 6-digit code to the phone number you sign in with.',
    warningTitle_one: 'Payments are limited for {{count}} hour afterwards',
    warningTitle_other: 'Payments are limited for {{count}} hours afterwards',
    warningTitleWithoutHours: 'Payments are limited for a while afterwards',
    warning: '{{limitText}} This protects you if someone takes over your SIM.',
    sendCode: 'Send code',
  },
}
