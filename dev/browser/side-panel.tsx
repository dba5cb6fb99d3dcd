import type { ReactElement } from 'react'

import { useDevItems } from './dev-api'
import type { DeviceSettings } from './device-settings'
import { updateDevice, useDeviceStore } from './device-store'

const SWITCHES = [
  { name: 'isOffline', label: 'Offline' },
  { name: 'isRooted', label: 'Rooted phone' },
  { name: 'isCameraAllowed', label: 'Camera allowed' },
  { name: 'isBiometryAccepted', label: 'Face or finger recognised' },
] satisfies { name: keyof DeviceSettings; label: string }[]

const SELECTS = [
  {
    name: 'location',
    label: 'Location',
    options: ['found', 'denied', 'disabled', 'timeout'],
  },
  {
    name: 'nfc',
    label: 'NFC',
    options: ['enabled', 'disabled', 'unsupported'],
  },
  {
    name: 'biometry',
    label: 'Biometry',
    options: ['face', 'fingerprint', 'none'],
  },
] satisfies { name: keyof DeviceSettings; label: string; options: string[] }[]

export function SidePanel(): ReactElement {
  const logins = useDevItems('/dev/logins')
  const device = useDeviceStore()

  return (
    <aside className="preview-panel">
      <h1>Medivi preview</h1>
      <p>
        Sign in with any Vietnamese mobile number. The SMS code appears as a
        banner.
      </p>

      <h2>Test logins</h2>
      {logins?.map(({ phone, name, description, pin }) => (
        <article key={phone}>
          <strong>{name}</strong>
          <span>
            <code>{phone}</code>
            {pin && (
              <>
                {' '}
                · PIN <code>{pin}</code>
              </>
            )}
          </span>
          <p>{description}</p>
        </article>
      )) ?? <p>Waiting for the server…</p>}

      <h2>Phone</h2>
      {SWITCHES.map(({ name, label }) => (
        <label key={name}>
          {label}
          <input
            type="checkbox"
            checked={device[name]}
            onChange={event => updateDevice({ [name]: event.target.checked })}
          />
        </label>
      ))}
      {SELECTS.map(({ name, label, options }) => (
        <label key={name}>
          {label}
          <select
            value={device[name]}
            onChange={event => updateDevice({ [name]: event.target.value })}
          >
            {options.map(option => (
              <option key={option}>{option}</option>
            ))}
          </select>
        </label>
      ))}
    </aside>
  )
}
