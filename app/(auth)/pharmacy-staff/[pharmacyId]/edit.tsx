import { useLocalSearchParams, useRouter } from 'expo-router'
import { useTranslation } from 'react-i18next'

import { api } from '@src/api/client'
import type { PharmacyProfile, ProfileChange } from '@src/api/pharmacy'
import { ConfirmSheet } from '@src/components/confirm-sheet'
import { QueryPlaceholder } from '@src/components/query-content'
import { Screen } from '@src/components/screen'
import { showToast } from '@src/components/toast'
import { TokenSheet } from '@src/components/token/token-sheet'
import { useAction } from '@src/hooks/use-action'
import { useFormExit } from '@src/hooks/use-form-exit'
import { usePharmacyProfile } from '@src/hooks/use-pharmacy-queries'
import { useProfileForm } from '@src/hooks/use-profile-form'
import { useRefreshQueries } from '@src/hooks/use-query'
import { useTokenConfirmation } from '@src/hooks/use-token-confirmation'
import { groupDigits } from '@src/lib/identifiers'
import {
  PROFILE_SECTIONS,
  type ProfileSection,
} from '@src/lib/pharmacy-profile-form'
import { ProfileFormScreen } from '@src/screens/pharmacy/profile-form-screen'

export default function EditProfileRoute() {
  const { t } = useTranslation('pharmacy')
  const router = useRouter()
  const params = useLocalSearchParams<{
    pharmacyId: string
    section?: string
  }>()
  const profile = usePharmacyProfile(params.pharmacyId)
  const section =
    PROFILE_SECTIONS.find(name => name === params.section) ?? 'details'

  if (profile.data)
    return <SectionEditor profile={profile.data} section={section} />
  return (
    <Screen title={t(`profile.sections.${section}`)} onBack={router.back}>
      <QueryPlaceholder query={profile} />
    </Screen>
  )
}

function SectionEditor({
  profile,
  section,
}: {
  profile: PharmacyProfile
  section: ProfileSection
}) {
  const { t } = useTranslation('pharmacy')
  const router = useRouter()
  const refreshQueries = useRefreshQueries()
  const token = useTokenConfirmation()
  const form = useProfileForm(section, profile)
  const { discardSheetProps, exit } = useFormExit(form.isDirty, router.back)

  async function submitChange(body: ProfileChange) {
    await api.post('/pharmacies/{pharmacyId}/revisions', {
      path: { pharmacyId: profile.id },
      body,
    })
    await refreshQueries()
    showToast(t('profile.submitted'))
    exit()
  }

  const submission = useAction(async () => {
    const change = await form.validateSection()
    if (!change) return
    if (!change.receivingAccount) return submitChange(change)
    token.confirm({
      summary: t('profile.accountSummary', {
        account: groupDigits(change.receivingAccount.accountNo),
      }),
      action: getConfirmation =>
        submitChange({ ...change, confirmation: getConfirmation() }),
    })
  })

  return (
    <>
      <ProfileFormScreen
        title={t(`profile.sections.${section}`)}
        fields={form.fields}
        submitLabel={t('profile.submit')}
        footnote={t('profile.reviewHint')}
        blockedReason={form.blockedReason}
        errorMessage={submission.errorMessage ?? token.errorMessage}
        isSubmitting={submission.isRunning}
        onSubmit={submission.run}
        onBack={router.back}
      />
      <TokenSheet {...token.sheetProps} />
      <ConfirmSheet {...discardSheetProps} />
    </>
  )
}
