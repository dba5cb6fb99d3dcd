import AsyncStorage from '@react-native-async-storage/async-storage'
import { create } from 'zustand'

import { useSessionStore } from './session-store'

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

async function loadSubmission(userId: string): Promise<Submission | undefined> {
  const json = await AsyncStorage.getItem(getStorageKey(userId))
  return json ? (JSON.parse(json) as Submission) : undefined
}

/** Does nothing if a later submission has replaced the one with `idempotencyKey`. */
export async function removeSubmission(
  userId: string,
  idempotencyKey: string,
): Promise<void> {
  if ((await loadSubmission(userId))?.idempotencyKey === idempotencyKey) {
    await AsyncStorage.removeItem(getStorageKey(userId))
  }
}

/** Hands the stored submission of `userId`, if any, to background recovery. */
export async function deferStoredSubmission(userId: string): Promise<void> {
  const submission = await loadSubmission(userId)
  if (useSessionStore.getState().session?.userId === userId) {
    useDeferredSubmissionStore.setState({ submission })
  }
}
