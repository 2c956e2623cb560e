export interface GeocodeMatch {
  lat: number;
  lng: number;
  /** A town or postcode centre rather than the address itself. */
  approximate: boolean;
}

export interface Geocoder {
  /** Null when nothing matches. Rejects when the service fails. */
  geocode(address: string): Promise<GeocodeMatch | null>;
}
