import type { LucideIcon } from 'lucide-react-native'
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right'
import BookOpen from 'lucide-react-native/icons/book-open'
import CreditCard from 'lucide-react-native/icons/credit-card'
import HeartPulse from 'lucide-react-native/icons/heart-pulse'
import Landmark from 'lucide-react-native/icons/landmark'
import Plus from 'lucide-react-native/icons/plus'
import QrCode from 'lucide-react-native/icons/qr-code'
import ScanLine from 'lucide-react-native/icons/scan-line'
import ShieldCheck from 'lucide-react-native/icons/shield-check'
import Store from 'lucide-react-native/icons/store'
import Users from 'lucide-react-native/icons/users'

const ICONS_BY_SLUG = new Map([
  ['pay', ScanLine],
  ['top-up', Plus],
  ['bank-card', CreditCard],
  ['transfer', ArrowUpRight],
  ['health-card', HeartPulse],
  ['token', ShieldCheck],
  ['pharmacy-registration', Store],
  ['pharmacy-payments', QrCode],
  ['pharmacy-payouts', Landmark],
  ['pharmacy-profile', Users],
])

/** A guide that the operator adds gets a book. */
export function getGuideIcon(slug: string): LucideIcon {
  return ICONS_BY_SLUG.get(slug) ?? BookOpen
}
