import { useLocalSearchParams, useRouter } from 'expo-router'

import { AddStaffSheet } from '@src/components/pharmacy/add-staff-sheet'
import { TokenSheet } from '@src/components/token/token-sheet'
import { usePharmacyStaff } from '@src/hooks/use-pharmacy-queries'
import { useStaffChanges } from '@src/hooks/use-staff-changes'
import { StaffScreen } from '@src/screens/pharmacy/staff-screen'

export default function StaffRoute() {
  const router = useRouter()
  const { pharmacyId } = useLocalSearchParams<{ pharmacyId: string }>()
  const staff = usePharmacyStaff(pharmacyId)
  const changes = useStaffChanges(pharmacyId)

  return (
    <>
      <StaffScreen
        query={staff}
        errorMessage={changes.errorMessage}
        onAdd={changes.openAddSheet}
        onRemove={changes.removeMember}
        onBack={router.back}
      />
      <AddStaffSheet {...changes.addSheetProps} />
      <TokenSheet {...changes.tokenSheetProps} />
    </>
  )
}
