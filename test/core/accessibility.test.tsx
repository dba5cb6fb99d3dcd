import { render, screen } from '@testing-library/react-native'
import { Pressable, Switch, Text, TextInput } from 'react-native'

import { findInaccessibleControls } from '@test/support/accessibility'

test.each([
  [
    'a pressable without a role',
    'has no role',
    <Pressable key="0" aria-label="Pay" onPress={() => {}} />,
  ],
  [
    'a button without a label',
    'has no label',
    <Pressable key="1" role="button" onPress={() => {}} />,
  ],
  [
    'pressable text without a role',
    'has no role',
    <Text key="2" onPress={() => {}}>
      Pay
    </Text>,
  ],
  ['a text input without a label', 'has no label', <TextInput key="3" />],
  ['a switch without a label', 'has no label', <Switch key="4" />],
])(
  'the check that follows every test reports %s',
  (_title, problem, control) => {
    render(control)

    const problems = findInaccessibleControls(screen)
    screen.unmount()

    expect(problems).toEqual([expect.stringContaining(problem)])
  },
)
