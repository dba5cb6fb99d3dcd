import Calculator from 'lucide-react-native/icons/calculator'
import KeyRound from 'lucide-react-native/icons/key-round'
import UserMinus from 'lucide-react-native/icons/user-minus'
import UserPlus from 'lucide-react-native/icons/user-plus'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import type { StaffMember } from '@src/api/pharmacy'
import { Button, IconButton } from '@src/components/button'
import { Card } from '@src/components/card'
import { ConfirmSheet } from '@src/components/confirm-sheet'
import { IconCircle } from '@src/components/icon'
import { ListRow } from '@src/components/list-row'
import { ErrorMessage, Footnote } from '@src/components/message'
import { QueryContent } from '@src/components/query-content'
import type { QueryState } from '@src/components/query-state'
import { Screen } from '@src/components/screen'
import { ListSkeleton } from '@src/components/skeleton'
import { Text } from '@src/components/text'
import { formatPhone } from '@src/lib/identifiers'

const ROLE_ICONS = { owner: KeyRound, accountant: Calculator }

interface StaffScreenProps {
  query: QueryState<StaffMember[]>
  errorMessage: string | undefined
  onAdd: () => void
  onRemove: (member: StaffMember) => void
  onBack: () => void
}

export function StaffScreen({
  query,
  errorMessage,
  onAdd,
  onRemove,
  onBack,
}: StaffScreenProps) {
  const { t } = useTranslation('pharmacy')
  const [memberToRemove, setMemberToRemove] = useState<StaffMember>()
  const isOwner = query.data?.some(
    member => member.isCurrentUser && member.role === 'owner',
  )
  const offlineReason = query.isOffline ? t('offlineReason') : undefined
  const blockedReason = isOwner ? offlineReason : t('staff.ownerOnly')

  const footer = query.data && (
    <>
      <ErrorMessage isCentered message={errorMessage} />
      <Footnote message={blockedReason} />
      <Button
        icon={UserPlus}
        label={t('staff.add')}
        isDisabled={blockedReason !== undefined}
        onPress={onAdd}
      />
    </>
  )

  function renderMember(member: StaffMember) {
    const phone = formatPhone(member.phone)
    const canRemove = blockedReason === undefined && !member.isCurrentUser
    return (
      <ListRow
        key={member.id}
        leading={<IconCircle icon={ROLE_ICONS[member.role]} />}
        title={member.isCurrentUser ? t('staff.you', { name: phone }) : phone}
        subtitle={t(`staff.roles.${member.role}`)}
        trailing={
          canRemove && (
            <IconButton
              icon={UserMinus}
              size={20}
              tone="error"
              label={t('staff.removeLabel', { phone })}
              className="-mr-2"
              onPress={() => setMemberToRemove(member)}
            />
          )
        }
      />
    )
  }

  return (
    <Screen
      title={t('staff.title')}
      footer={footer}
      onRefresh={query.refresh}
      onBack={onBack}
    >
      <Text tone="secondary">{t('staff.hint')}</Text>
      <QueryContent query={query} skeleton={<ListSkeleton rowCount={2} />}>
        {members => <Card hasRows>{members.map(renderMember)}</Card>}
      </QueryContent>
      {memberToRemove && (
        <ConfirmSheet
          isOpen
          isDestructive
          icon={UserMinus}
          title={t('staff.removeTitle', {
            phone: formatPhone(memberToRemove.phone),
          })}
          message={t('staff.removeMessage')}
          confirmLabel={t('staff.remove')}
          onConfirm={() => {
            setMemberToRemove(undefined)
            onRemove(memberToRemove)
          }}
          onClose={() => setMemberToRemove(undefined)}
        />
      )}
    </Screen>
  )
}
