import { render, screen } from '@testing-library/react-native'
import { Text, View } from 'react-native'

import { findBareStrings } from '@test/support/bare-strings'

test('the check that follows every test reports only a string outside Text', () => {
  render(
    <View>
      outside
      <Text>inside</Text>
    </View>,
  )

  const strings = findBareStrings(screen)
  screen.unmount()

  expect(strings).toEqual(['outside'])
})
