import { describe, expect, it } from 'vitest';
import { containsProfanity } from '../../src/modules/moderation/profanity.ts';

describe('containsProfanity', () => {
  it.each([
    'Bring a hoe and a rake',
    'Screw down the deck boards',
    'Apply paint stripper, then caulk the trim',
    'Replace the ballcock and the drain cock',
    'Butt joints, pipe nipples and a concrete vibrator',
    'Spray fire retardant and redo the cabin chinking',
    'Move a big black sofa; put a strap on it',
    'I know how to kill weeds and cockroaches',
    'Prune the pussywillow, grapes and cucumbers',
    'Assemble a glass cabinet, 455 sq ft, unit A55',
    'Leave it spic and span',
    'Wax a heavily trafficked floor',
    'Pintura negra y un portón negro',
    'Traer martillo, cono y madera maciza',
    'Limpiar pisos después de un cumpleaños',
    'Analizar el retardante, cumplir con el título',
    'Quitar bichos y orina de gato',
    'Mover una computadora, sin disputa',
    'Tengo 10 años de experiencia',
  ])('accepts the trade text "%s"', (text) => {
    expect(containsProfanity(text)).toBe(false);
  });

  it.each([
    'Dickson',
    'Dick Van Dyke',
    'John Hancock',
    'Ann Cummings',
    'T. J. Hooker',
    'Kike Hernández',
    'Concha Montenegro',
    'Analía Negrón',
    'Yoshito Yamashita',
    'Harshit Wankhede',
    'Hassan Fagan',
    'Siriporn Fu',
    'Scunthorpe, Essex',
  ])('accepts the name "%s"', (name) => {
    expect(containsProfanity(name)).toBe(false);
  });

  it.each([
    'No wetbacks',
    'what a faggot',
    'Topless cleaning',
    'Pay in exchange for sex',
    'Eres un maricón',
    'MARICONES',
    'Hijo de puta',
    'Masaje y sexo',
    'coño',
  ])('rejects "%s"', (text) => {
    expect(containsProfanity(text)).toBe(true);
  });

  it.each(['fuuuck', 'd1ld0', 'ｐｕｔａ', 'pu\u200bta', 'motherfucking'])(
    'rejects the obfuscated spelling "%s"',
    (text) => {
      expect(containsProfanity(text)).toBe(true);
    },
  );
});
