import { createStore } from 'zustand/vanilla'

import {
  type CardConnection,
  type NfcAvailability,
  NfcError,
  type NfcReader,
} from '@src/adapters/nfc-reader'

import type { FakeHealthCard } from './fake-health-card'

export type ContactlessCard = Pick<
  FakeHealthCard,
  'uid' | 'transceive' | 'powerOff'
>

export interface PresentationOptions {
  /** The zero-based index of the first frame that the card no longer answers. */
  removeAtFrame?: number
}

interface PendingConnection {
  resolve(connection: CardConnection): void
  reject(error: NfcError): void
}

/** A card without the health card application, such as a transit pass. */
export const foreignCard: ContactlessCard = {
  uid: '04A1B2C3D4E5F6',
  transceive: () => '6A82',
  powerOff: () => undefined,
}

export class FakeCardReader implements NfcReader {
  availability: NfcAvailability = 'enabled'
  /** A store, so that the preview's panel appears while the app waits for a card. */
  readonly pendingConnection = createStore<PendingConnection | null>(() => null)
  private card: ContactlessCard | null = null

  get isWaiting(): boolean {
    return this.pendingConnection.getState() !== null
  }

  async getAvailability(): Promise<NfcAvailability> {
    return this.availability
  }

  async openSettings(): Promise<void> {
    this.availability = 'enabled'
  }

  connect(): Promise<CardConnection> {
    return new Promise((resolve, reject) => {
      this.pendingConnection.setState({ resolve, reject }, true)
    })
  }

  async disconnect(): Promise<void> {
    this.takePendingConnection()?.reject(new NfcError('cancelled'))
    this.removeCard()
  }

  presentCard(
    card: ContactlessCard,
    { removeAtFrame }: PresentationOptions = {},
  ): void {
    const pendingConnection = this.takePendingConnection()
    if (!pendingConnection)
      throw new Error('presentCard was called without a pending connect')
    this.card = card
    let frameIndex = 0
    pendingConnection.resolve({
      uid: card.uid,
      transceive: async command => {
        if (frameIndex++ === removeAtFrame) this.removeCard()
        if (this.card !== card) throw new NfcError('connectionLost')
        return card.transceive(command)
      },
    })
  }

  private takePendingConnection(): PendingConnection | null {
    const pendingConnection = this.pendingConnection.getState()
    this.pendingConnection.setState(null, true)
    return pendingConnection
  }

  private removeCard(): void {
    this.card?.powerOff()
    this.card = null
  }
}
