import { useLocalSearchParams, useRouter } from 'expo-router'
import { useCallback, useEffect, useState } from 'react'

import {
  getDocumentImage,
  type PharmacyPayment,
  type StaffPharmacy,
} from '@src/api/pharmacy'
import {
  useArrivalHaptic,
  useArrivedPayments,
} from '@src/hooks/use-arrived-payments'
import {
  useIsLive,
  useLiveConnection,
  useLiveRefresh,
} from '@src/hooks/use-live-updates'
import { usePaymentList } from '@src/hooks/use-payment-list'
import {
  useComplaints,
  usePharmacyProfile,
  usePharmacySummary,
} from '@src/hooks/use-pharmacy-queries'
import { useStaffPharmacies } from '@src/hooks/use-staff-pharmacies'
import { ComplaintsPanel } from '@src/screens/complaints/complaints-panel'
import {
  PaymentsPanel,
  UnapprovedPanel,
} from '@src/screens/pharmacy/payments-panel'
import {
  NoPharmacyScreen,
  type PharmacyPanel,
  PharmacyTabScreen,
} from '@src/screens/pharmacy/pharmacy-tab-screen'
import { ProfilePanel } from '@src/screens/pharmacy/profile-panel'
import {
  selectPharmacy,
  useSelectedPharmacyStore,
} from '@src/state/pharmacy-store'

export default function PharmacyTabRoute() {
  const router = useRouter()
  const pharmacies = useLiveRefresh(useStaffPharmacies())
  const selectedId = useSelectedPharmacyStore(state => state.pharmacyId)
  const { pharmacyId: linkedId } = useLocalSearchParams<{
    pharmacyId?: string
  }>()

  // A notification links to its branch.
  useEffect(() => {
    if (!linkedId) return
    selectPharmacy(linkedId)
    router.setParams({ pharmacyId: undefined })
  }, [linkedId, router])

  const pharmacy =
    pharmacies.data?.find(({ id }) => id === selectedId) ??
    pharmacies.data?.at(0)
  if (!pharmacies.data || !pharmacy) {
    return (
      <NoPharmacyScreen
        pharmacies={pharmacies}
        onRegister={() => router.navigate('/pharmacies/register')}
      />
    )
  }
  // The key drops one branch's filters and banner when another is chosen.
  return (
    <Branch
      key={pharmacy.id}
      pharmacy={pharmacy}
      pharmacies={pharmacies.data}
    />
  )
}

function Branch({
  pharmacy,
  pharmacies,
}: {
  pharmacy: StaffPharmacy
  pharmacies: StaffPharmacy[]
}) {
  const router = useRouter()
  const [panel, setPanel] = useState<PharmacyPanel>('payments')
  const profile = usePharmacyProfile(pharmacy.id)
  const summary = usePharmacySummary(pharmacy.id)
  const paymentList = usePaymentList(pharmacy)
  const arrivedPayments = useArrivedPayments(summary.data?.recentPayments)
  useArrivalHaptic(arrivedPayments)
  const isLive = useIsLive()
  useLiveConnection(pharmacy.id, summary.data?.liveUrl)

  const open = useCallback(
    (path: string) => router.navigate(`/pharmacy-staff/${pharmacy.id}/${path}`),
    [router, pharmacy.id],
  )
  const openPayment = useCallback(
    (payment: PharmacyPayment) => open(`payments/${payment.id}`),
    [open],
  )

  function renderPayments() {
    if (pharmacy.status === 'pending' || pharmacy.status === 'rejected') {
      return (
        <UnapprovedPanel
          status={pharmacy.status}
          rejectionReason={profile.data?.review?.rejectionReason}
          onShowProfile={() => setPanel('profile')}
        />
      )
    }
    return (
      <PaymentsPanel
        {...paymentList}
        profile={profile.data}
        todayCard={{
          query: summary,
          isLive,
          isSuspended: pharmacy.status === 'suspended',
          onRequestPayment: () => open('request'),
          onShowQrCode: () => open('qr-code'),
          onShowPayouts: () => open('payouts'),
        }}
        onOpenPayment={openPayment}
      />
    )
  }

  return (
    <PharmacyTabScreen
      pharmacies={pharmacies}
      selectedPharmacy={pharmacy}
      panel={panel}
      arrivedPayments={arrivedPayments}
      onSelect={selectPharmacy}
      onRegister={() => router.navigate('/pharmacies/register')}
      onChangePanel={setPanel}
      onOpenPayment={openPayment}
    >
      {panel === 'payments' && renderPayments()}
      {panel === 'profile' && (
        <ProfilePanel
          query={profile}
          getDocumentImage={uploadId => getDocumentImage(pharmacy.id, uploadId)}
          onEdit={section => open(`edit?section=${section}`)}
          onShowQrCode={() => open('qr-code')}
          onShowStaff={() => open('staff')}
        />
      )}
      {panel === 'complaints' && (
        <Complaints pharmacyId={pharmacy.id} open={open} />
      )}
    </PharmacyTabScreen>
  )
}

/** A component of its own, so that the list is not refetched on each payment while it is hidden. */
function Complaints({
  pharmacyId,
  open,
}: {
  pharmacyId: string
  open: (path: string) => void
}) {
  return (
    <ComplaintsPanel
      complaints={useComplaints(pharmacyId)}
      onOpen={complaint => open(`complaints/${complaint.id}`)}
      onCreate={() => open('complaints/new')}
    />
  )
}
