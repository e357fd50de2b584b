/** Names in common use that the GeoNames packages lack, by region code and displayed name. */
export const CITY_ALIASES: Record<string, Record<string, string[]>> = {
  'IN.01': { 'Port Blair': ['Sri Vijaya Puram'] },
  'IN.16': { Aurangabad: ['Chhatrapati Sambhajinagar', 'Sambhajinagar', 'छत्रपती संभाजीनगर'] },
  'IN.24': { Abu: ['Mount Abu'] },
  'IN.33': { Panjim: ['Goa'] },
  'IN.40': { Hyderabad: ['హైదరాబాద్'] },
  'US.CA': { 'Los Angeles': ['LA'], 'San Francisco': ['SF'] },
  'US.NY': { 'New York City': ['NYC'] },
};
