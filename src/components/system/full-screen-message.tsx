import type { ComponentProps, ReactElement } from 'react'
import { View } from 'react-native'

import { Button } from '@src/components/button'
import { EmptyState } from '@src/components/empty-state'
import { Screen } from '@src/components/screen'

interface FullScreenMessageProps extends ComponentProps<typeof EmptyState> {
  action: { label: string; onPress: () => void }
}

/** A centred message that fills the screen, with its one action at the bottom. */
export function FullScreenMessage({
  action,
  ...message
}: FullScreenMessageProps): ReactElement {
  return (
    <Screen footer={<Button {...action} />}>
      <View className="grow justify-center">
        <EmptyState {...message} />
      </View>
    </Screen>
  )
}
