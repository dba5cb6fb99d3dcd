import { useRef, useState } from 'react'

import { getErrorMessage } from '@src/api/errors'

export interface Action<Arguments extends unknown[]> {
  /** Ignored while the previous call is still running, so a double tap sends one request. */
  run: (...args: Arguments) => Promise<void>
  isRunning: boolean
  errorMessage: string | undefined
  setErrorMessage: (message: string | undefined) => void
}

/** Tracks the progress and the failure of a request that the user starts. */
export function useAction<Arguments extends unknown[]>(
  perform: (...args: Arguments) => Promise<void>,
): Action<Arguments> {
  const isRunningRef = useRef(false)
  const [isRunning, setIsRunning] = useState(false)
  const [errorMessage, setErrorMessage] = useState<string>()

  async function run(...args: Arguments) {
    if (isRunningRef.current) return
    isRunningRef.current = true
    setIsRunning(true)
    setErrorMessage(undefined)
    try {
      await perform(...args)
    } catch (error) {
      setErrorMessage(getErrorMessage(error))
    } finally {
      isRunningRef.current = false
      setIsRunning(false)
    }
  }

  return { run, isRunning, errorMessage, setErrorMessage }
}
