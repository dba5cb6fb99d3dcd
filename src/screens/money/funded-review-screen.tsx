import { type ComponentProps, useState } from 'react'
import { useTranslation } from 'react-i18next'

import type { TokenStatus } from '@src/api/token-devices'
import { FundingSourceSheet } from '@src/components/pay/funding-source-sheet'
import { TokenRestrictionNotice } from '@src/components/token/token-notices'
import { TokenSheet } from '@src/components/token/token-sheet'
import type { MoneySubmission } from '@src/hooks/use-money-submission'
import type { FundingSource } from '@src/lib/funding-source'

import { ResultScreen } from './result-screen'
import { ReviewScreen } from './review-screen'

interface FundedReviewScreenProps<Source> extends Omit<
  ComponentProps<typeof ReviewScreen>,
  'source' | 'onSubmit'
> {
  /** Not empty. The first is the default, and the only one that `onTopUp` applies to. */
  sources: Source[]
  submission: MoneySubmission
  tokenStatus: TokenStatus | undefined
  onSubmit: (source: Source) => void
}

/** A review with a choice of funding source, followed by the PIN and the result. */
export function FundedReviewScreen<Source extends FundingSource>({
  sources,
  submission,
  tokenStatus,
  onTopUp,
  onSubmit,
  ...reviewProps
}: FundedReviewScreenProps<Source>) {
  const { t } = useTranslation('pay')
  const [sourceId, setSourceId] = useState<string>()
  const [isChoosingSource, setIsChoosingSource] = useState(false)
  const source = sources.find(({ id }) => id === sourceId) ?? sources[0]

  function selectSource(id: string) {
    submission.clearError()
    setSourceId(id)
  }

  return (
    <>
      {submission.resultProps ? (
        <ResultScreen {...submission.resultProps}>
          {submission.transaction &&
            source.renderResultExtras?.(submission.transaction)}
        </ResultScreen>
      ) : (
        <ReviewScreen
          {...reviewProps}
          source={source}
          sourceHeading={t('review.payWith')}
          errorMessage={submission.errorMessage}
          blockedReason={submission.blockedReason}
          onChangeSource={
            sources.length > 1 ? () => setIsChoosingSource(true) : undefined
          }
          onTopUp={source === sources[0] ? onTopUp : undefined}
          onSubmit={() => onSubmit(source)}
        >
          <TokenRestrictionNotice tokenStatus={tokenStatus} />
        </ReviewScreen>
      )}
      <FundingSourceSheet
        isOpen={isChoosingSource}
        sources={sources}
        selectedId={source.id}
        onSelect={selectSource}
        onClose={() => setIsChoosingSource(false)}
      />
      <TokenSheet {...submission.sheetProps} />
      {source.overlay}
    </>
  )
}
