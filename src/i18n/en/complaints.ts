export const complaints = {}
