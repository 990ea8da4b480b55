"""Sample feedback cases. The phone numbers are in the range that Ofcom reserves for drama."""

import io
import math
from datetime import timedelta

from PIL import Image, ImageDraw, ImageFilter
from sqlalchemy import select

from dinewick.accounts.models import Member, Membership, Role
from dinewick.accounts.unread import mark_read
from dinewick.core.clock import get_current_time
from dinewick.core.database import db
from dinewick.feedback import cases, photos
from dinewick.feedback.cases import Submission
from dinewick.feedback.models import CaseStatus, PhotoJob, UnreadCase
from dinewick.locations.models import Location

RIVERSIDE_CASES = [
    {
        "age": timedelta(hours=2, minutes=10),
        "guest_name": "Hannah Okafor",
        "rating": 1,
        "message": "Our takeaway margherita was burnt all along one side. We only saw it once we "
        "got home, so the kids had toast. Photo attached.",
        "phone": "+442079460456",
        "has_photo": True,
    },
    {
        "age": timedelta(hours=17),
        "guest_name": "Daniel Roth",
        "rating": 2,
        "message": "We booked for my mother’s birthday and were seated next to the kitchen door. "
        "The cake we ordered never came.",
        "phone": "+442079460123",
        "email": "daniel@example.com",
        "notes": "Ask the kitchen about the cake order.",
    },
    {
        "age": timedelta(days=2, hours=3),
        "guest_name": "Mei Lin",
        "rating": 4,
        "message": "Lovely evening. Could you mark the gluten-free dishes on the menu? Our waiter "
        "had to go and ask twice.",
        "email": "mei.lin@example.com",
    },
    {
        "age": timedelta(days=3, hours=5),
        "guest_name": "Oliver Grant",
        "rating": 3,
        "message": "I think we were charged for two bottles of the Barbera and we only had one. "
        "Table 12, at about half past eight.",
        "phone": "+442079460789",
        "status": CaseStatus.IN_PROGRESS,
        "notes": "Left a voicemail. The till does show two bottles.",
    },
    {
        "age": timedelta(days=8, hours=1),
        "guest_name": "Amira Haddad",
        "rating": 2,
        "message": "We waited 50 minutes for our mains and nobody told us why.",
        "phone": "+442079460234",
        "status": CaseStatus.CLOSED,
        "notes": "Spoke to Amira and apologised. She’s coming back with friends.",
    },
    {
        "age": timedelta(days=15, hours=4),
        "guest_name": "George",
        "rating": 5,
        "message": "Please thank Marco for finding us a quiet corner for the pram.",
        "status": CaseStatus.CLOSED,
    },
]
TOWN_SQUARE_CASES = [
    {
        "age": timedelta(hours=5),
        "guest_name": "Isabel Moreno",
        "rating": 3,
        "message": "The food was great, but the music was so loud that we couldn’t talk.",
        "phone": "+442079460345",
        "email": "isabel@example.com",
    },
    {
        "age": timedelta(days=1, hours=20),
        "guest_name": "Ben Whitfield",
        "rating": 2,
        "message": "Your website says step-free, but nobody could find the ramp for my dad’s "
        "wheelchair.",
        "email": "ben.whitfield@example.com",
        "status": CaseStatus.IN_PROGRESS,
        "notes": "Emailed Ben. The ramp now stays by the front door.",
    },
    {
        "age": timedelta(days=11, hours=2),
        "guest_name": "Chloe Barnes",
        "rating": 4,
        "message": "I think I left a green scarf at the window table.",
        "phone": "+442079460567",
        "status": CaseStatus.CLOSED,
        "notes": "Scarf collected.",
    },
]


def seed_feedback(riverside: Location, town_square: Location) -> None:
    for location, samples in [(riverside, RIVERSIDE_CASES), (town_square, TOWN_SQUARE_CASES)]:
        owner = db.session.scalars(
            select(Member)
            .join(Membership)
            .filter_by(location_id=location.id, role=Role.OWNER)
            .order_by(Member.created_at)
        ).first()
        for sample in samples:
            _create_case(location, owner, **sample)
    for job_id in db.session.scalars(select(PhotoJob.id)).all():
        photos.run_photo_job(job_id)


def _create_case(
    location: Location,
    owner: Member,
    *,
    age: timedelta,
    status: CaseStatus = CaseStatus.OPEN,
    notes: str = "",
    has_photo: bool = False,
    **fields: object,
) -> None:
    photo = _draw_burnt_pizza() if has_photo else None
    case = cases.create_case(location, Submission(**fields), "seed", photo)
    case.created_at = get_current_time() - age
    cases.save_notes(case, notes, case.notes_version, owner)
    cases.change_status(case, status, owner)
    if status != CaseStatus.OPEN:
        mark_read(UnreadCase, case.id, owner.id)
    if case.closed_at:
        case.closed_at = case.created_at + timedelta(hours=19)


def _draw_burnt_pizza() -> io.BytesIO:
    image = Image.new("RGB", (1600, 1000), "#8a5a3b")
    draw = ImageDraw.Draw(image)
    for y in range(100, 1000, 200):
        draw.line([(0, y), (1600, y)], "#74492e", 6)
    draw.rounded_rectangle([340, 40, 1260, 960], 24, "#dcbd90", "#c39f6d", 14)
    draw.circle((800, 500), 400, "#e3a85c")
    draw.circle((800, 500), 335, "#c63f27")
    for index in range(11):
        # The golden angle spreads the toppings evenly.
        angle, distance = index * 2.4, 82 * math.sqrt(index + 0.3)
        x, y = 800 + distance * math.cos(angle), 500 + distance * math.sin(angle)
        draw.circle((x, y), 46 + index % 3 * 8, "#fbf0d5")
        if index % 2:
            draw.ellipse([x - 70, y + 16, x + 2, y + 54], "#3d7a35")
    burn_mask = Image.new("L", image.size)
    ImageDraw.Draw(burn_mask).arc([415, 115, 1185, 885], -75, 60, 240, 130)
    image.paste("#24140d", mask=burn_mask.filter(ImageFilter.GaussianBlur(18)))
    file = io.BytesIO()
    image.save(file, "JPEG")
    file.seek(0)
    return file
