import { colors } from './colors'

/** Screens draw their own header, on a white page. */
export const STACK_OPTIONS = {
  headerShown: false,
  contentStyle: { backgroundColor: colors.white },
}
