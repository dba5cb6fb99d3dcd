import { router } from 'expo-router'
import { useState } from 'react'

import type { StatementFilter } from '@src/api/transactions'
import { useOpenTransaction } from '@src/hooks/use-open-transaction'
import { useRefreshQueries } from '@src/hooks/use-query'
import { useStatement, useStatementTotals } from '@src/hooks/use-transactions'
import { StatementScreen } from '@src/screens/transactions/statement-screen'

export default function StatementRoute() {
  const [filter, setFilter] = useState<StatementFilter>({})
  return (
    <StatementScreen
      transactions={{ ...useStatement(filter), refresh: useRefreshQueries() }}
      totals={useStatementTotals(filter)}
      filter={filter}
      onChangeFilter={setFilter}
      onOpenTransaction={useOpenTransaction()}
      onBack={router.back}
    />
  )
}
