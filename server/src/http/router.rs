//! Registers each route with the router and the OpenAPI document together.

use axum::Router;
use axum::middleware::from_fn_with_state;
use utoipa::openapi::OpenApi;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;

use super::middleware::apply_middleware;
use super::openapi::complete_document;
use super::rate_limit::{limit_by_client_address, limit_by_viewer};
use super::state::AppState;
use crate::auth::viewer::authenticate_request;
use crate::config::{HttpConfig, RateLimitConfig};
use crate::error::ApiError;
use crate::limits::{COMMENT_RATE, REPORT_RATE, SIGN_IN_RATE, UPLOAD_RATE, WRITE_RATE};
use crate::media::url::provide_url_signer;
use crate::trainers::{assignments, clients, feedback, invites, links, mode};
use crate::{
    account_deletion, accounts, activity, auth, blocks, comments, events, exercises, explore, feed,
    follows, health, likes, media, posts, reports, saves, sync, users, workouts,
};

fn build_public_routes(config: &RateLimitConfig) -> OpenApiRouter<AppState> {
    let sign_in_routes = OpenApiRouter::new().routes(routes!(auth::routes::sign_in));
    limit_by_client_address(sign_in_routes, SIGN_IN_RATE, config)
        .routes(routes!(health::get_health))
        .routes(routes!(events::routes::open_event_socket))
}

/// Every route here requires an access token, whether or not its handler reads the viewer.
fn build_protected_routes(config: &RateLimitConfig) -> OpenApiRouter<AppState> {
    let comment_routes = OpenApiRouter::new()
        .routes(routes!(comments::routes::create_comment))
        .routes(routes!(feedback::routes::add_session_feedback));
    let report_routes = OpenApiRouter::new().routes(routes!(reports::routes::create_report));
    let upload_routes = OpenApiRouter::new().routes(routes!(media::routes::request_upload));
    OpenApiRouter::new()
        // These two revoke their token, so they need no rate limit.
        .routes(routes!(auth::routes::sign_out))
        .routes(routes!(account_deletion::routes::delete_account))
        .merge(limit_by_viewer(comment_routes, COMMENT_RATE, config))
        .merge(limit_by_viewer(report_routes, REPORT_RATE, config))
        .merge(limit_by_viewer(upload_routes, UPLOAD_RATE, config))
        .merge(limit_by_viewer(build_general_routes(), WRITE_RATE, config))
}

fn build_general_routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(accounts::routes::get_account))
        .routes(routes!(accounts::routes::update_account))
        .routes(routes!(exercises::routes::get_catalogue))
        .routes(routes!(media::routes::complete_upload))
        .routes(routes!(media::routes::get_media))
        .routes(routes!(sync::routes::push_records))
        .routes(routes!(sync::routes::pull_records))
        .routes(routes!(sync::routes::get_record))
        .routes(routes!(sync::routes::resolve_conflict))
        .merge(build_trainer_routes())
        .routes(routes!(workouts::routes::get_workout))
        .routes(routes!(workouts::routes::put_workout))
        .routes(routes!(saves::routes::save_workout))
        .routes(routes!(saves::routes::save_post))
        .routes(routes!(posts::routes::get_post))
        .routes(routes!(likes::routes::like_post))
        .routes(routes!(likes::routes::unlike_post))
        .routes(routes!(likes::routes::list_likes))
        .routes(routes!(comments::routes::list_comments))
        .routes(routes!(comments::routes::delete_comment))
        .routes(routes!(feed::routes::list_feed_posts))
        .routes(routes!(explore::routes::search_workouts))
        .routes(routes!(explore::routes::suggest_search_terms))
        .routes(routes!(explore::routes::search_users))
        .routes(routes!(explore::routes::list_suggested_users))
        .routes(routes!(users::routes::get_user_profile))
        .routes(routes!(users::routes::list_user_posts))
        .routes(routes!(users::routes::list_user_workouts))
        .routes(routes!(activity::routes::list_activities))
        .routes(routes!(activity::routes::count_activities))
        .routes(routes!(activity::routes::mark_activities_read))
        .routes(routes!(blocks::routes::block_user))
        .routes(routes!(blocks::routes::unblock_user))
        .routes(routes!(blocks::routes::list_blocked_users))
        .routes(routes!(follows::routes::list_followers))
        .routes(routes!(follows::routes::list_followees))
        .routes(routes!(follows::routes::list_follow_requests))
        .routes(routes!(follows::routes::accept_follow_request))
        .routes(routes!(follows::routes::decline_follow_request))
        .routes(routes!(follows::routes::remove_follower))
        .routes(routes!(follows::routes::follow_user))
        .routes(routes!(follows::routes::unfollow_user))
}

fn build_trainer_routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(mode::routes::enable_trainer_mode))
        .routes(routes!(mode::routes::disable_trainer_mode))
        .routes(routes!(invites::routes::create_invite))
        .routes(routes!(invites::routes::revoke_invite))
        .routes(routes!(invites::routes::preview_invite))
        .routes(routes!(links::routes::join_trainer))
        .routes(routes!(links::routes::get_own_trainer))
        .routes(routes!(links::routes::end_trainer_link))
        .routes(routes!(clients::routes::get_trainer_hub))
        .routes(routes!(clients::routes::get_client))
        .routes(routes!(clients::routes::list_client_sessions))
        .routes(routes!(clients::routes::get_client_session))
        .routes(routes!(clients::routes::get_client_progress))
        .routes(routes!(clients::routes::list_client_body_weights))
        .routes(routes!(assignments::routes::assign_workout))
        .routes(routes!(assignments::routes::edit_assignment))
        .routes(routes!(assignments::routes::withdraw_assignment))
        .routes(routes!(feedback::routes::list_session_feedback))
        .routes(routes!(feedback::routes::delete_session_feedback))
}

pub fn build_router(state: AppState, config: &HttpConfig) -> Router {
    let authentication = from_fn_with_state(state.clone(), authenticate_request);
    let protected_routes = build_protected_routes(&config.rate_limits).route_layer(authentication);
    let routes = build_public_routes(&config.rate_limits).merge(protected_routes);
    let router = Router::from(routes)
        .route_layer(from_fn_with_state(
            state.url_signer.clone(),
            provide_url_signer,
        ))
        .fallback(async || ApiError::NotFound)
        .method_not_allowed_fallback(async || ApiError::MethodNotAllowed)
        .with_state(state);
    apply_middleware(router, config)
}

pub fn build_openapi() -> OpenApi {
    let config = RateLimitConfig::default();
    let routes = build_public_routes(&config).merge(build_protected_routes(&config));
    complete_document(routes.into_openapi())
}
