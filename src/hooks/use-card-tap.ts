import { useEffect, useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { useAdapters } from '@src/adapters/context'
import type { TapSheetProps } from '@src/components/health-card/tap-sheet'
import {
  type CompletedTap,
  findTapFailure,
  performTap,
  type TapRequest,
  type TapResponse,
} from '@src/lib/health-card/perform-tap'
import type { TapStatus } from '@src/lib/health-card/tap-failure'

import { useRefreshQueries } from './use-query'

const DONE_DURATION_MS = 700

/** Runs card operations behind the tap sheet. Render `<TapSheet {...sheetProps} />` with it. */
export function useCardTap() {
  const { t } = useTranslation('healthCard')
  const { nfcReader, aesCipher, haptics } = useAdapters()
  const refreshQueries = useRefreshQueries()
  const [status, setStatus] = useState<TapStatus | null>(null)
  const resolveRetry = useRef<(shouldRetry: boolean) => void>(undefined)

  useEffect(
    () => () => {
      resolveRetry.current?.(false)
      void nfcReader.disconnect()
    },
    [nfcReader],
  )

  function askForRetry(failure: TapStatus): Promise<boolean> {
    haptics.notify('error')
    setStatus(failure)
    return new Promise(resolve => {
      resolveRetry.current = resolve
    })
  }

  async function tapUntilSettled<Response extends TapResponse>(
    request: TapRequest<Response>,
  ): Promise<CompletedTap<Response> | null> {
    setStatus('waiting')
    try {
      return await performTap(request, {
        nfcReader,
        aesCipher,
        prompt: t('tap.prompt'),
        onCardFound: () => setStatus('reading'),
      })
    } catch (error) {
      const failure = findTapFailure(error)
      if (!failure) throw error
      const shouldRetry =
        failure !== 'cancelled' && (await askForRetry(failure))
      return shouldRetry ? tapUntilSettled(request) : null
    }
  }

  /** Resolves with null if the user gives up. Refusals that no tap can fix reject. */
  async function runTap<Response extends TapResponse>(
    request: TapRequest<Response>,
  ) {
    try {
      const completedTap = await tapUntilSettled(request)
      if (!completedTap) return null
      void refreshQueries()
      haptics.tap()
      setStatus('done')
      await new Promise(resolve => setTimeout(resolve, DONE_DURATION_MS))
      return completedTap
    } catch (error) {
      // A refusal can change data too: the fifth wrong password locks the card.
      void refreshQueries()
      throw error
    } finally {
      setStatus(null)
    }
  }

  const sheetProps: TapSheetProps = {
    status,
    onRetry: () => resolveRetry.current?.(true),
    onOpenSettings: () => void nfcReader.openSettings(),
    onCancel() {
      resolveRetry.current?.(false)
      void nfcReader.disconnect()
    },
  }
  return { runTap, sheetProps }
}
