import AsyncStorage from '@react-native-async-storage/async-storage'
import { create } from 'zustand'

/** A money request whose outcome the user has not seen yet. */
export interface Submission {
  idempotencyKey: string
  summary: string
}

/**
 * Holds the stored submission that no screen is waiting for: one from before a
 * restart, or one that the user chose to check later. New submissions are
 * blocked while it is set, so each user has at most one.
 */
export const useDeferredSubmissionStore = create<{ submission?: Submission }>(
  () => ({}),
)

function getStorageKey(userId: string): string {
  return `unresolved-submission/${userId}`
}

export function saveSubmission(
  userId: string,
  submission: Submission,
): Promise<void> {
  return AsyncStorage.setItem(getStorageKey(userId), JSON.stringify(submission))
}

export function removeSubmission(userId: string): Promise<void> {
  return AsyncStorage.removeItem(getStorageKey(userId))
}

/** Hands the stored submission of `userId`, if any, to background recovery. */
export async function deferStoredSubmission(userId: string): Promise<void> {
  const json = await AsyncStorage.getItem(getStorageKey(userId))
  useDeferredSubmissionStore.setState({
    submission: json ? (JSON.parse(json) as Submission) : undefined,
  })
}
