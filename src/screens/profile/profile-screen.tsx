import Smartphone from 'lucide-react-native/icons/smartphone'
import UserIcon from 'lucide-react-native/icons/user'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import type { User } from '@src/api/account'
import type { NationalIdStatus } from '@src/api/national-id'
import { Avatar } from '@src/components/avatar'
import { Button, LinkButton } from '@src/components/button'
import { Card } from '@src/components/card'
import { ListRow } from '@src/components/list-row'
import { NameSheet } from '@src/components/profile/name-sheet'
import { VerificationCard } from '@src/components/profile/verification-card'
import { QueryContent, QueryPlaceholder } from '@src/components/query-content'
import type { QueryState } from '@src/components/query-state'
import { Screen } from '@src/components/screen'
import { Section } from '@src/components/section'
import { DetailSkeleton, ListSkeleton } from '@src/components/skeleton'
import { formatPhone } from '@src/lib/identifiers'

interface ProfileScreenProps {
  user: QueryState<User>
  verification: QueryState<NationalIdStatus>
  onSaveName: (fullName: string) => Promise<void>
  onVerify: () => void
  onBack: () => void
}

export function ProfileScreen({
  user,
  verification,
  onSaveName,
  onVerify,
  onBack,
}: ProfileScreenProps) {
  const { t } = useTranslation('profile')
  const [isEditingName, setIsEditingName] = useState(false)
  const status = verification.data?.status

  return (
    <Screen
      title={t('title')}
      onBack={onBack}
      onRefresh={() => Promise.all([user.refresh(), verification.refresh()])}
      footer={
        status !== undefined &&
        status !== 'verified' && (
          <Button
            label={t(`identity.${status}.action`)}
            variant={status === 'pending' ? 'secondary' : 'primary'}
            onPress={onVerify}
          />
        )
      }
    >
      <QueryContent query={user} skeleton={<DetailSkeleton />}>
        {({ fullName, phone }) => (
          <>
            <View className="items-center py-2">
              <Avatar name={fullName} size={80} fill="solid" />
            </View>
            <Card hasRows>
              <ListRow
                icon={UserIcon}
                title={fullName ?? t('name.missing')}
                subtitle={t('name.label')}
                trailing={
                  status !== 'verified' && (
                    <LinkButton
                      label={t('name.edit')}
                      accessibilityLabel={t('name.editLabel')}
                      onPress={() => setIsEditingName(true)}
                    />
                  )
                }
              />
              <ListRow
                icon={Smartphone}
                title={formatPhone(phone)}
                subtitle={t('phone')}
              />
            </Card>
            <Section title={t('identity.title')}>
              {verification.data ? (
                <VerificationCard verification={verification.data} />
              ) : (
                <QueryPlaceholder
                  query={verification}
                  skeleton={<ListSkeleton rowCount={1} />}
                />
              )}
            </Section>
            {isEditingName && (
              <NameSheet
                initialName={fullName ?? ''}
                onSave={onSaveName}
                onClose={() => setIsEditingName(false)}
              />
            )}
          </>
        )}
      </QueryContent>
    </Screen>
  )
}
