"""One WSGI application with every HTTP fake, the /control API and the developer page."""

from dataclasses import dataclass, field

from flask import Blueprint, Flask, render_template, request
from flask.typing import ResponseReturnValue
from marshmallow import ValidationError

from dev.fakes.control_json import serialize_record
from dev.fakes.google import FakeGoogle, create_google_app
from dev.fakes.google.control import create_google_control_blueprint
from dev.fakes.mail import FakeMailbox
from dev.fakes.push import FakeApns, FakeFcm, FakeWebPush
from dev.fakes.push.control import create_push_control_blueprint
from dev.fakes.push.service import FakePushService

PAGE_ROW_LIMIT = 50


@dataclass(frozen=True)
class Fakes:
    google: FakeGoogle = field(default_factory=FakeGoogle)
    mailbox: FakeMailbox = field(default_factory=FakeMailbox)
    apns: FakeApns = field(default_factory=FakeApns)
    fcm: FakeFcm = field(default_factory=FakeFcm)
    web_push: FakeWebPush = field(default_factory=FakeWebPush)

    @property
    def push_services(self) -> dict[str, FakePushService]:
        return {"apns": self.apns, "fcm": self.fcm, "web-push": self.web_push}

    def reset(self) -> None:
        for fake in vars(self).values():
            fake.reset()


def create_fakes_app(fakes: Fakes) -> Flask:
    app = create_google_app(fakes.google)
    for service in fakes.push_services.values():
        app.register_blueprint(service.create_blueprint())
    app.register_blueprint(create_google_control_blueprint(fakes.google))
    app.register_blueprint(create_push_control_blueprint(fakes.push_services, fakes.web_push))
    app.register_blueprint(create_general_control_blueprint(fakes))
    app.register_blueprint(create_page_blueprint(fakes))

    @app.errorhandler(ValidationError)
    def handle_invalid_body(error: ValidationError) -> ResponseReturnValue:
        return {"message": str(error.messages)}, 422

    return app


def create_general_control_blueprint(fakes: Fakes) -> Blueprint:
    blueprint = Blueprint("control", __name__, url_prefix="/control")

    @blueprint.get("/health")
    def get_health() -> ResponseReturnValue:
        return {}

    @blueprint.post("/reset")
    def reset_fakes() -> ResponseReturnValue:
        fakes.reset()
        return {}

    @blueprint.get("/mail")
    def list_mail() -> ResponseReturnValue:
        recipient = request.args.get("recipient")
        messages = fakes.mailbox.get_messages(recipient) if recipient else fakes.mailbox.messages
        return {"items": serialize_record(messages)}

    @blueprint.delete("/mail")
    def delete_mail() -> ResponseReturnValue:
        fakes.mailbox.reset()
        return {}

    return blueprint


def create_page_blueprint(fakes: Fakes) -> Blueprint:
    blueprint = Blueprint("page", __name__)

    @blueprint.get("/")
    def show_reviews() -> str:
        listings = {listing.name: listing for listing in fakes.google.list_listings()}
        listing = listings.get(request.args.get("listing") or next(iter(listings), ""))
        return render_template(
            "reviews.html",
            google=fakes.google,
            listings=listings.values(),
            listing=listing,
            content=listing and fakes.google.list_reviews(listing.name),
            row_limit=PAGE_ROW_LIMIT,
        )

    @blueprint.get("/mail")
    def show_mail() -> str:
        return render_template("mail.html", messages=fakes.mailbox.messages[-PAGE_ROW_LIMIT:])

    @blueprint.get("/push")
    def show_push() -> str:
        return render_template("push.html", services=fakes.push_services, row_limit=PAGE_ROW_LIMIT)

    return blueprint
