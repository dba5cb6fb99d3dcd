import { bankCard } from './bank-card'
import { common } from './common'
import { complaints } from './complaints'
import { content } from './content'
import { healthCard } from './health-card'
import { map } from './map'
import { more } from './more'
import { notifications } from './notifications'
import { pay } from './pay'
import { pharmacy } from './pharmacy'
import { profile } from './profile'
import { signIn } from './sign-in'
import { system } from './system'
import { token } from './token'
import { transactions } from './transactions'
import { transfer } from './transfer'
import { uploads } from './uploads'
import { wallet } from './wallet'

export const vi = {
  bankCard,
  common,
  complaints,
  content,
  healthCard,
  map,
  more,
  notifications,
  pay,
  pharmacy,
  profile,
  signIn,
  system,
  token,
  transactions,
  transfer,
  uploads,
  wallet,
}
