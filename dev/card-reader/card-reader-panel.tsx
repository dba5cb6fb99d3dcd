import { type ReactElement, useEffect, useState } from 'react'
import { Pressable, ScrollView, StyleSheet, Text, View } from 'react-native'
import { useStore } from 'zustand'

import { type FakeCardReader, foreignCard } from '@test/fakes/fake-card-reader'
import {
  type CardPersonalisation,
  FakeHealthCard,
} from '@test/fakes/fake-health-card'

// Frames 0 to 2 authenticate the card. The server performs the operation before frame 3.
const SCENARIOS = {
  'Hold still': {},
  'Remove early': { removeAtFrame: 2 },
  'Remove late': { removeAtFrame: 3 },
  'Wrong keys': {},
}
type Scenario = keyof typeof SCENARIOS

// A card keeps what earlier taps wrote, until the app reloads.
const cardsByUid = new Map<string, FakeHealthCard>()

function getCard(personalisation: CardPersonalisation): FakeHealthCard {
  const card =
    cardsByUid.get(personalisation.uid) ?? new FakeHealthCard(personalisation)
  cardsByUid.set(card.uid, card)
  return card
}

interface CardReaderPanelProps {
  reader: FakeCardReader
  apiUrl: string
}

/** Stands in for the user's hand: while the app waits for a card, it offers every issued one. */
export function CardReaderPanel(
  props: CardReaderPanelProps,
): ReactElement | null {
  return useStore(props.reader.pendingConnection) && <CardChooser {...props} />
}

function CardChooser({ reader, apiUrl }: CardReaderPanelProps): ReactElement {
  const [cards, setCards] = useState<CardPersonalisation[]>([])
  const [scenario, setScenario] = useState<Scenario>('Hold still')

  useEffect(() => {
    void fetch(`${apiUrl}/dev/health-cards`)
      .then(response => response.json())
      .then(supplierExport => setCards(supplierExport.cards))
  }, [apiUrl])

  function presentCard(personalisation: CardPersonalisation): void {
    const card = getCard(personalisation)
    const presentedCard =
      scenario === 'Wrong keys' ? card.createCounterfeit() : card
    reader.presentCard(presentedCard, SCENARIOS[scenario])
  }

  return (
    <View testID="card-reader-panel" style={styles.panel}>
      <Text style={styles.text}>
        Fake card reader: choose how, then which card
      </Text>
      <View style={styles.row}>
        {(Object.keys(SCENARIOS) as Scenario[]).map(name => (
          <Choice
            key={name}
            label={name}
            isSelected={name === scenario}
            onPress={() => setScenario(name)}
          />
        ))}
      </View>
      <ScrollView contentContainerStyle={styles.list}>
        {cards.map(card => (
          <Choice
            key={card.uid}
            label={`${card.holderName} · ${card.cardNo}`}
            onPress={() => presentCard(card)}
          />
        ))}
        <Choice
          label="Bus pass"
          onPress={() => reader.presentCard(foreignCard)}
        />
      </ScrollView>
    </View>
  )
}

interface ChoiceProps {
  label: string
  isSelected?: boolean
  onPress: () => void
}

function Choice({
  label,
  isSelected = false,
  onPress,
}: ChoiceProps): ReactElement {
  return (
    <Pressable
      role="button"
      onPress={onPress}
      style={[styles.choice, isSelected && styles.selectedChoice]}
    >
      <Text style={styles.text}>{label}</Text>
    </Pressable>
  )
}

const styles = StyleSheet.create({
  panel: {
    position: 'absolute',
    top: 48,
    left: 8,
    right: 8,
    maxHeight: '36%',
    gap: 10,
    padding: 12,
    borderRadius: 16,
    backgroundColor: '#1C1C1C',
  },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 4 },
  list: { gap: 4 },
  choice: { padding: 8, borderRadius: 8, backgroundColor: '#3A3A3A' },
  selectedChoice: { backgroundColor: '#087F6B' },
  text: { color: 'white', fontSize: 12 },
})
