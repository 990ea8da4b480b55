"""The application factory."""

from flask import Flask

from dinewick.accounts import cli as account_cli
from dinewick.accounts import pages as account_pages
from dinewick.accounts import routes as account_routes
from dinewick.accounts.access import init_authentication
from dinewick.accounts.rooms import list_location_rooms
from dinewick.accounts.sockets import register_socket_handlers
from dinewick.accounts.team import routes as team_routes
from dinewick.core import pages as core_pages
from dinewick.core.api import create_api
from dinewick.core.context import init_context
from dinewick.core.database import init_database
from dinewick.core.error_handlers import register_error_handlers
from dinewick.core.gateways import Gateways
from dinewick.core.live_updates import init_live_updates
from dinewick.core.logs import LoggingFlask, init_access_log
from dinewick.core.rate_limits import init_rate_limits
from dinewick.core.security import init_security
from dinewick.core.settings import Settings
from dinewick.core.smtp import init_smtp
from dinewick.core.tasks import init_tasks
from dinewick.feedback import cli as feedback_cli
from dinewick.feedback import pages as feedback_pages
from dinewick.feedback import routes as feedback_routes
from dinewick.locations import cli as location_cli
from dinewick.loyalty import card_pages, join_pages, subscription_routes
from dinewick.loyalty import cli as loyalty_cli
from dinewick.loyalty import routes as loyalty_routes
from dinewick.notifications import routes as notification_routes
from dinewick.reputation import routes as reputation_routes
from dinewick.reviews import cli as review_cli
from dinewick.reviews import routes as review_routes
from dinewick.reviews.google import cli as google_cli
from dinewick.reviews.google import pages as google_pages
from dinewick.reviews.google import routes as google_routes
from dinewick.reviews.reply_style import routes as reply_style_routes
from dinewick.schedule import BULK_TASKS, SCHEDULE
from dinewick.summaries import routes as summary_routes

API_BLUEPRINTS = (
    account_routes.public_blueprint,
    account_routes.blueprint,
    team_routes.blueprint,
    notification_routes.blueprint,
    review_routes.blueprint,
    google_routes.blueprint,
    loyalty_routes.blueprint,
    reply_style_routes.blueprint,
    reputation_routes.blueprint,
    feedback_routes.blueprint,
    summary_routes.blueprint,
)
PAGE_BLUEPRINTS = (
    core_pages.blueprint,
    account_pages.blueprint,
    google_pages.blueprint,
    join_pages.blueprint,
    card_pages.blueprint,
    subscription_routes.blueprint,
    feedback_pages.blueprint,
)
COMMAND_GROUPS = (
    location_cli.commands,
    account_cli.commands,
    google_cli.commands,
    feedback_cli.commands,
    loyalty_cli.commands,
    review_cli.commands,
)


def create_app(settings: Settings, gateways: Gateways) -> Flask:
    app = LoggingFlask("dinewick", static_folder=None)
    init_context(app, settings, gateways)
    init_access_log(app)
    init_security(app, settings)
    init_database(app, settings)
    init_rate_limits(app, settings)
    init_smtp(app)
    init_tasks(app, settings, SCHEDULE, BULK_TASKS)
    init_authentication(app)
    init_live_updates(app, settings, list_location_rooms)
    register_socket_handlers()

    api = create_api(app)
    for api_blueprint in API_BLUEPRINTS:
        api.register_blueprint(api_blueprint)
    for page_blueprint in PAGE_BLUEPRINTS:
        app.register_blueprint(page_blueprint)
    for command_group in COMMAND_GROUPS:
        app.cli.add_command(command_group)
    register_error_handlers(app)
    return app
