import { useRouter } from 'expo-router'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { api } from '@src/api/client'
import type { ProfileChange } from '@src/api/pharmacy'
import { ConfirmSheet } from '@src/components/confirm-sheet'
import { showToast } from '@src/components/toast'
import { useAction } from '@src/hooks/use-action'
import { useBackButton } from '@src/hooks/use-back-button'
import { useFormExit } from '@src/hooks/use-form-exit'
import { useProfileForm } from '@src/hooks/use-profile-form'
import { useStaffPharmacies } from '@src/hooks/use-staff-pharmacies'
import { PROFILE_SECTIONS } from '@src/lib/pharmacy-profile-form'
import { ProfileFormScreen } from '@src/screens/pharmacy/profile-form-screen'
import { RegistrationIntroScreen } from '@src/screens/pharmacy/registration-intro-screen'
import { selectPharmacy } from '@src/state/pharmacy-store'

const INTRO_STEP = 0

export default function RegisterPharmacyRoute() {
  const { t } = useTranslation(['pharmacy', 'common'])
  const router = useRouter()
  const pharmacies = useStaffPharmacies()
  const [step, setStep] = useState(INTRO_STEP)
  const [sections, setSections] = useState<ProfileChange>({})
  const form = useProfileForm(PROFILE_SECTIONS[Math.max(step - 1, 0)])
  const { discardSheetProps, exit } = useFormExit(form.isDirty, () =>
    router.dismissTo('/pharmacy'),
  )
  const isLastStep = step === PROFILE_SECTIONS.length
  const returnToPreviousStep = () => setStep(step - 1)
  useBackButton(step === INTRO_STEP ? undefined : returnToPreviousStep)

  async function register({
    details,
    location,
    receivingAccount,
    documents,
  }: ProfileChange) {
    if (!details || !location || !receivingAccount || !documents) return
    const { id } = await api.post('/pharmacies', {
      body: { details, location, receivingAccount, documents },
    })
    selectPharmacy(id)
    await pharmacies.refresh()
    showToast(t('registration.sent'))
    exit()
  }

  const submission = useAction(async () => {
    const section = await form.validateSection()
    if (!section) return
    if (isLastStep) return register({ ...sections, ...section })
    setSections({ ...sections, ...section })
    setStep(step + 1)
  })

  return (
    <>
      {step === INTRO_STEP ? (
        <RegistrationIntroScreen
          onStart={() => setStep(step + 1)}
          onBack={router.back}
        />
      ) : (
        <ProfileFormScreen
          key={step}
          title={t('registration.title')}
          fields={form.fields}
          progress={{ step, stepCount: PROFILE_SECTIONS.length }}
          submitLabel={t(
            isLastStep ? 'registration.submit' : 'common:continue',
          )}
          blockedReason={form.blockedReason}
          errorMessage={submission.errorMessage}
          isSubmitting={submission.isRunning}
          onSubmit={submission.run}
          onBack={returnToPreviousStep}
        />
      )}
      <ConfirmSheet {...discardSheetProps} />
    </>
  )
}
