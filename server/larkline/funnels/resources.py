"""The workspace records that blocks refer to. They are not part of the published snapshot."""

from collections.abc import Sequence
from dataclasses import dataclass, field
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from larkline.forms.fields import FormField, FormFieldType, parse_fields
from larkline.funnels.block_props import CourseOffer, NamedOffer, PackageOffer
from larkline.funnels.blocks import Block, BookingBlock, CheckoutBlock, FormBlock
from larkline.models.availability import BookingType
from larkline.models.courses import Course, CourseAccess
from larkline.models.forms import Form
from larkline.models.packages import Package


@dataclass(frozen=True)
class BlockResources:
    """A record that is deleted, archived or in another workspace is absent."""

    fields_by_form_id: dict[UUID | None, list[FormField]] = field(default_factory=dict)
    booking_types: dict[UUID | None, BookingType] = field(default_factory=dict)
    packages: dict[UUID | None, Package] = field(default_factory=dict)
    courses: dict[UUID | None, Course] = field(default_factory=dict)

    def find_product(self, block: CheckoutBlock) -> NamedOffer | Package | Course | None:
        """Return what block sells. Every kind has a name and a price_minor."""
        match block.props.offer:
            case NamedOffer() as offer:
                return offer
            case PackageOffer(package_id=package_id):
                return self.packages.get(package_id)
            case CourseOffer(course_id=course_id):
                return self.courses.get(course_id)


def load_block_resources(
    session: Session, workspace_id: UUID, blocks: Sequence[Block]
) -> BlockResources:
    form_ids = [block.props.form_id for block in blocks if isinstance(block, FormBlock)]
    type_ids = [block.props.booking_type_id for block in blocks if isinstance(block, BookingBlock)]
    offers = [block.props.offer for block in blocks if isinstance(block, CheckoutBlock)]
    package_ids = [offer.package_id for offer in offers if isinstance(offer, PackageOffer)]
    course_ids = [offer.course_id for offer in offers if isinstance(offer, CourseOffer)]
    forms = session.scalars(
        select(Form)
        .filter_by(workspace_id=workspace_id, deleted_at=None)
        .where(Form.id.in_(form_ids))
    )
    booking_types = session.scalars(
        select(BookingType)
        .filter_by(workspace_id=workspace_id, archived_at=None)
        .where(BookingType.id.in_(type_ids))
    )
    packages = session.scalars(
        select(Package)
        .filter_by(workspace_id=workspace_id, archived_at=None)
        .where(Package.id.in_(package_ids))
    )
    courses = session.scalars(
        select(Course)
        .filter_by(workspace_id=workspace_id, is_published=True, access=CourseAccess.PAID)
        .where(Course.id.in_(course_ids))
    )
    return BlockResources(
        fields_by_form_id={form.id: parse_fields(form) for form in forms},
        booking_types={booking_type.id: booking_type for booking_type in booking_types},
        packages={package.id: package for package in packages},
        courses={course.id: course for course in courses},
    )


def find_identifying_field(fields: Sequence[FormField]) -> FormField | None:
    """Return a required email or phone field, preferring one that is mapped to the contact."""
    address_types = (FormFieldType.EMAIL, FormFieldType.PHONE)
    candidates = [field for field in fields if field.required and field.type in address_types]
    return min(candidates, key=lambda field: field.contact_field is None, default=None)
