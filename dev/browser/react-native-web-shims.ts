import { BackHandler, TextInput } from 'react-native'

// react-native-web logs an error for BackHandler, and a browser has no hardware back button.
BackHandler.addEventListener = () => ({ remove() {} })

// @gorhom/bottom-sheet calls this function, which react-native-web has under its old name.
Object.assign(TextInput.State, {
  currentlyFocusedInput: () => TextInput.State.currentlyFocusedField(),
})
