import { normalizeSearchText } from '../../utils/text';

const MAX_SUGGESTION_COUNT = 6;

/** The makes that are seen most at meets come first. */
const CAR_MAKES = `Toyota, Honda, BMW, Ford, Subaru, Mazda, Nissan, Chevrolet, Volkswagen, Porsche,
  Audi, Mercedes-Benz, Dodge, Lexus, Mitsubishi, Hyundai, Jeep, Mini, Volvo, Acura, Infiniti, Tesla,
  Abarth, Alfa Romeo, Alpina, Alpine, AMC, Ariel, Aston Martin, Austin-Healey, Bentley, Bugatti,
  Buick, BYD, Cadillac, Caterham, Chrysler, Citroën, Cupra, Dacia, Daihatsu, Datsun, De Tomaso,
  Ferrari, Fiat, Genesis, GMC, Holden, Hummer, Isuzu, Jaguar, Kia, Koenigsegg, Lamborghini, Lancia,
  Land Rover, Lincoln, Lotus, Lucid, Maserati, McLaren, Mercury, MG, Morgan, Oldsmobile, Opel,
  Pagani, Peugeot, Plymouth, Polestar, Pontiac, Ram, Renault, Rivian, Rolls-Royce, Saab, Saturn,
  Scion, SEAT, Shelby, Škoda, Suzuki, Triumph, TVR, Vauxhall`.split(/,\s+/);

/** Returns the makes that have a word starting with `text`, or none once `text` is a make. */
export function suggestMakes(text: string): string[] {
  if (CAR_MAKES.includes(text.trim())) {
    return [];
  }
  const prefix = normalizeSearchText(text);
  return CAR_MAKES.filter(make => ` ${normalizeSearchText(make)}`.includes(` ${prefix}`)).slice(
    0,
    MAX_SUGGESTION_COUNT,
  );
}
