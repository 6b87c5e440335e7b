import { toKey } from './text.js';

const MAX_CAPTION_LENGTH = 40;

// Captions of form fields, spreadsheet columns and order page sections, as `toKey` keys.
const CAPTIONS_BY_TYPE = {
  name: `name fullname recipient recipientname customer customername contactname contactperson buyername nombre
    nombrecompleto nome nom naam destinatario destinataire empfanger attn attention`,
  givenName: 'firstname first givenname fname vorname prenom voornaam',
  familyName:
    'lastname last surname familyname lname nachname apellido apellidos cognome achternaam sobrenome',
  company:
    'company companyname business businessname organization organisation org empresa firma societe bedrijf azienda',
  street1: `address address1 addressline1 addr addr1 line1 street street1 streetaddress streetaddress1 direccion calle
    endereco rua adresse rue strasse anschrift adres straat indirizzo`,
  street2: `address2 addressline2 addr2 line2 street2 streetaddress2 streetaddressline2 apt apartment suite unit aptsuite
    aptunit aptsuiteunit apartmentsuite apartmentsuiteetc aptsuiteetc complemento bairro colonia`,
  city: 'city town towncity citytown suburb locality ciudad cidade ville stadt ort plaats woonplaats citta comune',
  cityLine: 'citystate citystatezip citystatezipcode citystzip statezip plzort',
  region:
    'state st province prov region stateprovince provincestate stateregion stateterritory prefecture estado provincia uf',
  county: 'county',
  postal_code:
    'zip zipcode postcode postalcode postal zippostalcode zippostal codigopostal cp cep plz postleitzahl codepostal cap',
  country: 'country countrycode countryregion pais pays land paese',
  phone: `phone phonenumber phoneno tel telephone mobile mobilenumber mobilephone cell cellphone contactnumber daytimephone
    telefono telefone telefon telefoon celular`,
  fax: 'fax faxnumber f',
  email: 'email emailaddress correo correoelectronico courriel',
  shipping: `shipto shippingto shippedto shippingaddress shiptoaddress shippinginformation shippinginfo shippingdetails
    shipping deliverto deliveryaddress delivery deliverydetails sendto postto to newaddress mailingaddress
    lieferadresse adressedelivraison`,
  billing: `billto billedto billing billingaddress billinginformation billinginfo billingdetails soldto invoiceto
    invoiceaddress rechnungsadresse adressedefacturation`,
  sender:
    'from shipfrom shipsfrom shippedfrom sender returnaddress soldby oldaddress previousaddress',
};

const TYPE_BY_CAPTION = new Map(
  Object.entries(CAPTIONS_BY_TYPE).flatMap(([type, captions]) =>
    captions.split(/\s+/).map((caption) => [caption, type]),
  ),
);

const QUALIFIER_PATTERN =
  /^(?:shipping|shipto|ship|delivery|recipient|buyer|customer|mailing|home|work|your)|(?:optional|required)$/g;

/** Returns the type of a caption such as "2. Shipping ZIP", or '' when `text` is not a known caption. */
export function getCaptionType(text) {
  if (text.length > MAX_CAPTION_LENGTH) return '';
  const key = toKey(text.replace(/^\d{1,2}[.)]/, ''));
  return TYPE_BY_CAPTION.get(key) ?? TYPE_BY_CAPTION.get(key.replace(QUALIFIER_PATTERN, '')) ?? '';
}
