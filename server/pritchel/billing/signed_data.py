"""Verifies the JWS that the App Store signs its transactions, renewal info and notifications with."""

from datetime import UTC, datetime, timedelta
from typing import Annotated, Literal, TypeVar

from cryptography import x509
from cryptography.exceptions import InvalidSignature, UnsupportedAlgorithm
from cryptography.hazmat.primitives.serialization import Encoding, PublicFormat
from jose import JOSEError, jws
from pydantic import Base64Bytes, BaseModel, BeforeValidator

from pritchel.billing.receipts import InvalidReceiptError
from pritchel.schemas import Schema

RECEIPT_SIGNING_OID = x509.ObjectIdentifier("1.2.840.113635.100.6.11.1")
DEVELOPER_RELATIONS_CA_OID = x509.ObjectIdentifier("1.2.840.113635.100.6.2.1")

VERIFICATION_ERRORS = (
    InvalidSignature,
    JOSEError,
    OverflowError,
    RecursionError,
    TypeError,
    UnsupportedAlgorithm,
    ValueError,
    x509.DuplicateExtension,
    x509.ExtensionNotFound,
    x509.InvalidVersion,
)

EPOCH = datetime(1970, 1, 1, tzinfo=UTC)
# Pydantic guesses the unit of a numeric timestamp from its size; the App Store always uses milliseconds.
EpochMilliseconds = Annotated[datetime, BeforeValidator(lambda value: EPOCH + timedelta(milliseconds=value))]


class SignedPayload(Schema):
    signed_date: EpochMilliseconds


class _Header(BaseModel):
    alg: Literal["ES256"]
    x5c: tuple[Base64Bytes, Base64Bytes, Base64Bytes]


PayloadT = TypeVar("PayloadT", bound=SignedPayload)


def verify_signed_data(token: str, root_certificate: x509.Certificate, payload_class: type[PayloadT]) -> PayloadT:
    """Return the payload of `token` if its chain leads to `root_certificate`. The root that it carries is ignored."""
    try:
        header = _Header.model_validate(jws.get_unverified_header(token))
        leaf, intermediate = map(x509.load_der_x509_certificate, header.x5c[:2])
        _verify_chain(leaf, intermediate, root_certificate)
        public_key = leaf.public_key().public_bytes(Encoding.PEM, PublicFormat.SubjectPublicKeyInfo)
        payload = payload_class.model_validate_json(jws.verify(token, public_key, header.alg))
    except VERIFICATION_ERRORS as error:
        raise InvalidReceiptError(f"The signed data failed verification ({type(error).__name__}).") from error
    for certificate in (leaf, intermediate, root_certificate):
        if not certificate.not_valid_before_utc <= payload.signed_date <= certificate.not_valid_after_utc:
            raise InvalidReceiptError("A certificate of the chain was not valid at signedDate.")
    return payload


def _verify_chain(leaf: x509.Certificate, intermediate: x509.Certificate, root: x509.Certificate) -> None:
    intermediate.verify_directly_issued_by(root)
    intermediate.extensions.get_extension_for_oid(DEVELOPER_RELATIONS_CA_OID)
    if not intermediate.extensions.get_extension_for_class(x509.BasicConstraints).value.ca:
        raise InvalidReceiptError("The intermediate certificate is not a certificate authority.")
    leaf.verify_directly_issued_by(intermediate)
    leaf.extensions.get_extension_for_oid(RECEIPT_SIGNING_OID)
