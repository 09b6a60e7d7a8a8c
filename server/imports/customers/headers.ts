import {splitWords} from '../../../domain/core/text';
import {IMPORT_FIELDS, type ImportField} from '../../../domain/imports/columns';

/** English, Spanish and Portuguese headers. An earlier one wins over a later one. */
const HEADER_ALIASES: Record<ImportField, string> = {
  name: `name, full name, customer name, client name, subscriber name, nombre,
    nombre completo, nombre cliente, nombres, nombre apellido, nombre apellidos,
    nombres apellidos, apellido nombre, apellidos nombres, nome, nome completo,
    nome cliente, nome razao social, nombre razon social, razao social, razao,
    razon social, first name, primeiro nome, customer, client, subscriber,
    cliente, abonado, suscriptor, assinante, titular`,
  lastName: 'last name, surname, family name, apellido, apellidos, sobrenome',
  document: `document, documento, cpf cnpj, cnpj cpf, cpf, cnpj, dni, cedula,
    cedula ruc, dni ruc, dni cuit, dni cedula, dni nif, nif cif, cuit, cuil, nif,
    cif, nie, nit, rut, ruc, rfc, curp, dui, dpi, tax id, national id, id number,
    document id, id document, documento identidad, cedula identidad,
    identificacion, identification, vat, doc, ci, cc`,
  phone: `phone, telephone, telefono, telefonos, telefone, telefones, fone, tel,
    mobile, mobile phone, cell, cell phone, celular, cel, movil, telefono movil,
    telefono celular, telefone celular, telefone fixo, telefono fijo,
    contact phone, telefono contacto, telefone contato, whatsapp`,
  secondPhone: 'second phone, phone 2, telefono 2, telefone 2, celular 2',
  email: `email, email address, mail, correo, correo electronico,
    correio eletronico, endereco email`,
  address: `address, full address, street address, address line 1, direccion,
    direccion completa, domicilio, endereco, endereco completo, morada,
    installation address, service address, direccion instalacion,
    endereco instalacao, street, calle, logradouro, rua, endereco res`,
  houseNumber: 'house number, street number, number, numero, num, nro, no, n',
  addressDetail: 'address line 2, address 2, apartment, complemento, piso',
  district: 'district, neighborhood, neighbourhood, barrio, colonia, bairro',
  city: 'city, town, ciudad, localidad, municipio, comuna, cidade',
  region: 'region, province, provincia, uf',
  postalCode: 'postal code, postcode, zip, zip code, codigo postal, cp, cep',
  lat: 'latitude, latitud, lat',
  lng: 'longitude, longitud, lng, lon, long',
  coordinates: `coordinates, coordenadas, gps, coordenadas gps, lat lng,
    lat long, lat lon, geolocation, geolocalizacion, geolocalizacao`,
  status: `status, customer status, estado cliente, status cliente,
    situacao cliente, situacao, situacion, estatus, estado, state, active,
    activo, ativo`,
  plan: `plan, plano, service plan, internet plan, plan internet, plan name,
    plano internet, nombre plan, nome plano, plan contratado, plano contratado,
    package, paquete, pacote, tariff, tarifa, service, servicio, servico`,
  serviceStatus: `service status, estado servicio, status servico,
    situacao servico, contract status, estado contrato, status contrato`,
  pppoeUser: `pppoe user, pppoe username, pppoe login, usuario pppoe,
    pppoe usuario, login pppoe, user pppoe, pppoe, ppp user, usuario ppp, login,
    username, usuario, user`,
  pppoePass: `pppoe password, pppoe pass, password pppoe, contrasena pppoe,
    clave pppoe, senha pppoe, pppoe senha, password, contrasena, senha, clave`,
  serviceLat: 'service latitude, latitud servicio, latitude servico',
  serviceLng: 'service longitude, longitud servicio, longitude servico',
  onuSerial: `onu serial, ont serial, serial onu, serial ont, serie onu,
    serie ont, onu sn, ont sn, sn onu, sn ont, gpon sn, serial, serie, sn, onu,
    ont`,
  olt: 'olt, olt name, nombre olt, nome olt',
  box: `splitter box, box, cto, nap, caja, caja nap, caja cto, caixa, caixa cto,
    caixa atendimento, caja distribucion, cto nap, splitter box cto, odp, fat,
    splitter`,
  port: `box port, cto port, nap port, splitter port, puerto cto, puerto nap,
    puerto caja, porta cto, porta caixa, port, puerto, porta`,
  vlan: 'vlan, vlan id',
  customerId: 'lastspan customer id',
  serviceId: 'lastspan service id',
};

const CONNECTING_WORD = /^(de|del|do|da|la|of|y|o|ou|or)$/;

/** The words that "Phone number", "Nº de documento" and "Telefone 1" add. */
const QUALIFYING_WORD =
  /^(number|numero|num|nro|no|n|1|principal|customer|cliente)$/;

export interface HeaderMatch {
  field: ImportField;
  /** Lower is better. */
  rank: number;
}

const MATCHES_BY_KEY = new Map<string, HeaderMatch>(
  IMPORT_FIELDS.flatMap(field =>
    HEADER_ALIASES[field]
      .split(',')
      .map((alias, rank) => [alias.replace(/\s/g, ''), {field, rank}] as const),
  ),
);

/** Ignores case, accents, spaces and punctuation. */
export function matchHeader(header: string): HeaderMatch | undefined {
  const words = splitWords(header).filter(word => !CONNECTING_WORD.test(word));
  const mainWords = words.filter(word => !QUALIFYING_WORD.test(word));
  return (
    MATCHES_BY_KEY.get(words.join('')) ?? MATCHES_BY_KEY.get(mainWords.join(''))
  );
}
