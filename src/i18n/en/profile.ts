export const profile = {
  title: 'Profile',
  phone: 'Phone number',
  name: {
    label: 'Full name',
    missing: 'Add your name',
    edit: 'Edit',
    editLabel: 'Edit full name',
    title: 'Your full name',
    hint: 'Write it as it appears on your ID card.',
    required: 'Enter your full name.',
  },
  identity: {
    title: 'ID verification',
    number: 'ID number',
    submittedAt: 'Sent',
    none: {
      title: 'Not verified',
      message:
        'Verify your ID to receive money that people send to your ID number.',
      action: 'Verify my ID',
    },
    pending: {
      title: 'Pending review',
      message:
        "We're checking your ID. You'll get a notification when it's done.",
      action: 'Correct my details',
    },
    verified: {
      title: 'Verified',
      message: 'Money sent to your ID number goes straight to your wallet.',
    },
    rejected: {
      title: 'Not approved',
      message: "We couldn't verify your ID: {{reason}}",
      action: 'Send again',
    },
  },
  submission: {
    title: 'Verify your ID',
    intro:
      'We compare the photo with your name and ID number. Only Medivi staff can see it.',
    numberRequired: 'Enter the 12 digits on your ID card.',
    photo: 'Front of your ID card',
    photoHint: 'Show all four corners, in good light and without glare.',
    photoRequired: 'Add a photo of your ID card.',
    submit: 'Send for review',
  },
}
