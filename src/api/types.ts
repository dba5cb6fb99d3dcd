import type { components } from './schema'

/** The API's JSON shapes by name, such as `Schemas['Transaction']`. */
export type Schemas = components['schemas']
