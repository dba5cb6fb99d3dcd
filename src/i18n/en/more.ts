export const more = {
  "title": "More",
  "addName": "Add your name",
  "profile": "Profile",
  "groups": {
    "payments": "Payments",
    "information": "Information",
    "business": "For pharmacies",
    "app": "App"
  },
  "token": "Token",
  "cardBook": "Card book",
  "cardCount_one": "{{count}} card",
  "cardCount_other": "{{count}} cards",
  "notifications": "Notifications",
  "news": "News",
  "guides": "Guides",
  "registerPharmacy": "Register a pharmacy",
  "language": "Language",
  "languageHint": "Notifications and text messages use this language too.",
  "shareApp": "Share app",
  "feedback": "Feedback",
  "about": "About",
  "signOut": "Sign out",
  "signOutTitle": "Sign out of Medivi?",
  "signOutMessage": "Your money stays in your wallet. To sign in again you will need a code sent to your phone."
}
