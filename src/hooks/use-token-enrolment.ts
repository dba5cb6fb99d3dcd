import { useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { useAdapters } from '@src/adapters/context'
import { getErrorMessage, isApiError } from '@src/api/errors'
import { enrolTokenDevice, getCurrentTokenDevice } from '@src/api/token-devices'
import { useTokenDevice } from '@src/hooks/use-token-device'
import { useTokenStorage } from '@src/hooks/use-token-storage'

/** Every mode ends in the same request, which replaces the user's device and PIN. */
const ENROLMENT_STEPS = {
  first: ['fullName', 'newPin', 'repeatedPin'],
  move: ['currentPin'],
  change: ['currentPin', 'newPin', 'repeatedPin'],
  reset: ['otpCode', 'newPin', 'repeatedPin'],
} as const

export type EnrolmentMode = keyof typeof ENROLMENT_STEPS
type EnrolmentStep = (typeof ENROLMENT_STEPS)[EnrolmentMode][number]
type Answers = Partial<Record<EnrolmentStep, string>>

export function isEnrolmentMode(value = ''): value is EnrolmentMode {
  return Object.keys(ENROLMENT_STEPS).includes(value)
}

/**
 * The current step is the first one without an answer. A refusal clears only
 * the answer at fault, so the user does not repeat the other steps.
 */
export function useTokenEnrolment(mode: EnrolmentMode) {
  const { t } = useTranslation('token')
  const { createUuid, haptics } = useAdapters()
  const storage = useTokenStorage()
  const device = useTokenDevice()
  const [answers, setAnswers] = useState<Answers>({})
  const [errorMessage, setErrorMessage] = useState<string>()
  const [isBusy, setIsBusy] = useState(false)
  const [enrolledPin, setEnrolledPin] = useState<string>()

  const unansweredPinsByDeviceId = useRef(new Map<string, string>())

  const steps: readonly EnrolmentStep[] = ENROLMENT_STEPS[mode]
  const step = steps.find(name => !answers[name]) ?? steps[0]

  function rejectAnswers(
    current: Answers,
    names: EnrolmentStep[],
    message: string | undefined,
  ) {
    haptics.notify('error')
    setAnswers({
      ...current,
      ...Object.fromEntries(names.map(name => [name, undefined])),
    })
    setErrorMessage(message)
  }

  /** If an attempt took effect but its response was lost, its PIN is now the current one. */
  async function getProof({ currentPin, otpCode }: Answers) {
    const unansweredPins = unansweredPinsByDeviceId.current
    const status =
      unansweredPins.size > 0 ? await getCurrentTokenDevice() : undefined
    const appliedPin = unansweredPins.get(status?.deviceId ?? '')
    return appliedPin ? { currentPin: appliedPin } : { currentPin, otpCode }
  }

  async function enrolDevice(complete: Answers, pin: string) {
    const proof = await getProof(complete)
    // A new ID per attempt tells whether the server applied it.
    const deviceId = createUuid()

    const { secret } = await enrolTokenDevice({
      deviceId,
      pin,
      ...proof,
    }).catch((error: unknown) => {
      if (!isApiError(error))
        unansweredPinsByDeviceId.current.set(deviceId, pin)
      throw error
    })
    await storage.saveCredential({ deviceId, secret })
    await storage.removePin()
    await device.updateStatus({ deviceId })
    haptics.notify('success')
    setEnrolledPin(pin)
  }

  async function submitAnswer(answer: string) {
    const next = { ...answers, [step]: answer }
    setErrorMessage(undefined)
    if (step === 'repeatedPin' && answer !== next.newPin) {
      return rejectAnswers(next, ['newPin', 'repeatedPin'], t('setup.mismatch'))
    }
    if (steps.some(name => !next[name])) return setAnswers(next)

    setIsBusy(true)
    try {
      await enrolDevice(next, next.newPin ?? answer)
    } catch (error) {
      if (isApiError(error, 'trivial_pin'))
        rejectAnswers(next, ['newPin', 'repeatedPin'], error.message)
      else if (isApiError(error) && mode !== 'first')
        rejectAnswers(next, [steps[0]], device.handlePinError(error))
      else rejectAnswers(next, [step], getErrorMessage(error))
    }
    setIsBusy(false)
    void device.refresh()
  }

  const stepIndex = steps.indexOf(step)
  function returnToPreviousStep() {
    setAnswers({ ...answers, [steps[stepIndex - 1]]: undefined })
    setErrorMessage(undefined)
  }

  return {
    step,
    progress: { stepNumber: stepIndex + 1, stepCount: steps.length },
    /** Set once the enrolment has succeeded. */
    enrolledPin,
    errorMessage,
    isBusy,
    lockSeconds: device.lockSeconds,
    tokenStatus: device.data,
    submitAnswer,
    returnToPreviousStep: stepIndex > 0 ? returnToPreviousStep : undefined,
  }
}
