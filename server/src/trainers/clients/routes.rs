use itertools::Itertools;
use sqlx::PgConnection;
use uuid::Uuid;

use super::progress::{list_exercise_sessions, list_overview_sessions};
use super::queries;
use super::types::{
    BodyWeightList, ClientDetail, ClientProgress, ClientProgressParams, ClientSessionDetail,
    ClientSessionPage, TrainerHub,
};
use crate::auth::connection::ReadConnection;
use crate::auth::viewer::Viewer;
use crate::error::{ApiError, ApiResult};
use crate::exercises::queries::list_exercises;
use crate::exercises::types::ExerciseSummary;
use crate::http::extract::{Json, Path, Query};
use crate::pagination::{Cursor, PageParams, truncate_to_page};
use crate::sessions::types::Session;
use crate::sync::record::RecordData;
use crate::trainers::assignments::queries::list_assignments;
use crate::trainers::invites::queries::list_open_invites;
use crate::trainers::links::queries::require_active_client;

/// Get all of the viewer's clients and open invites.
#[utoipa::path(
    get,
    path = "/trainer/hub",
    tag = "trainers",
    responses((status = OK, body = TrainerHub))
)]
pub async fn get_trainer_hub(
    ReadConnection(mut connection): ReadConnection,
    viewer: Viewer,
) -> ApiResult<Json<TrainerHub>> {
    Ok(Json(TrainerHub {
        clients: queries::list_client_summaries(&mut connection, viewer.id, None).await?,
        invites: list_open_invites(&mut *connection, viewer.id).await?,
    }))
}

/// Get a client, with the workouts that the viewer assigned to them.
#[utoipa::path(
    get,
    path = "/trainer/clients/{id}",
    tag = "trainers",
    responses((status = OK, body = ClientDetail))
)]
pub async fn get_client(
    ReadConnection(mut connection): ReadConnection,
    viewer: Viewer,
    Path(id): Path<Uuid>,
) -> ApiResult<Json<ClientDetail>> {
    let summary = queries::list_client_summaries(&mut connection, viewer.id, Some(id))
        .await?
        .pop()
        .ok_or(ApiError::NotFound)?;
    let assignments = list_assignments(&mut connection, viewer.id, id).await?;
    let exercise_ids: Vec<_> = assignments
        .iter()
        .flat_map(|assignment| assignment.workout.list_exercise_ids())
        .collect();
    Ok(Json(ClientDetail {
        summary,
        assignments,
        exercises: list_exercises(&mut *connection, id, &exercise_ids).await?,
    }))
}

/// List a client's sessions with every set and note, 20 per page.
#[utoipa::path(
    get,
    path = "/trainer/clients/{id}/sessions",
    tag = "trainers",
    params(PageParams),
    responses((status = OK, body = ClientSessionPage))
)]
pub async fn list_client_sessions(
    ReadConnection(mut connection): ReadConnection,
    viewer: Viewer,
    Path(id): Path<Uuid>,
    Query(params): Query<PageParams>,
) -> ApiResult<Json<ClientSessionPage>> {
    require_active_client(&mut *connection, viewer.id, id).await?;
    let mut sessions =
        queries::list_sessions(&mut connection, viewer.id, id, params.cursor()).await?;
    let next_cursor = truncate_to_page(&mut sessions, |session| {
        Cursor::from_date_time(session.started_at.to_date_time(), session.id)
    });
    Ok(Json(ClientSessionPage {
        exercises: list_session_exercises(&mut connection, id, &sessions).await?,
        sessions,
        next_cursor,
    }))
}

/// Get one of a client's sessions.
#[utoipa::path(
    get,
    path = "/trainer/clients/{id}/sessions/{sessionId}",
    tag = "trainers",
    params(("id" = Uuid, Path), ("sessionId" = Uuid, Path)),
    responses((status = OK, body = ClientSessionDetail))
)]
pub async fn get_client_session(
    ReadConnection(mut connection): ReadConnection,
    viewer: Viewer,
    Path(ids): Path<(Uuid, Uuid)>,
) -> ApiResult<Json<ClientSessionDetail>> {
    let (client_id, session_id) = ids;
    require_active_client(&mut *connection, viewer.id, client_id).await?;
    let session = queries::find_session(&mut connection, viewer.id, client_id, session_id)
        .await?
        .ok_or(ApiError::NotFound)?;
    let exercises =
        list_exercises(&mut *connection, client_id, &session.list_exercise_ids()).await?;
    Ok(Json(ClientSessionDetail { session, exercises }))
}

/// Get the data of a client's exercise graphs.
///
/// With `exerciseId`, the response has the whole history of that exercise. Without it, the response
/// has the last 12 sessions of each exercise.
#[utoipa::path(
    get,
    path = "/trainer/clients/{id}/progress",
    tag = "trainers",
    params(ClientProgressParams),
    responses((status = OK, body = ClientProgress))
)]
pub async fn get_client_progress(
    ReadConnection(mut connection): ReadConnection,
    viewer: Viewer,
    Path(id): Path<Uuid>,
    Query(params): Query<ClientProgressParams>,
) -> ApiResult<Json<ClientProgress>> {
    require_active_client(&mut *connection, viewer.id, id).await?;
    let sessions = match params.exercise_id {
        Some(exercise_id) => {
            list_exercise_sessions(&mut connection, viewer.id, id, exercise_id).await?
        }
        None => list_overview_sessions(&mut connection, viewer.id, id).await?,
    };
    Ok(Json(ClientProgress {
        exercises: list_session_exercises(&mut connection, id, &sessions).await?,
        sessions,
    }))
}

/// List a client's body weights.
#[utoipa::path(
    get,
    path = "/trainer/clients/{id}/body-weights",
    tag = "trainers",
    responses((status = OK, body = BodyWeightList))
)]
pub async fn list_client_body_weights(
    ReadConnection(mut connection): ReadConnection,
    viewer: Viewer,
    Path(id): Path<Uuid>,
) -> ApiResult<Json<BodyWeightList>> {
    require_active_client(&mut *connection, viewer.id, id).await?;
    let entries = queries::list_body_weights(&mut connection, viewer.id, id).await?;
    Ok(Json(BodyWeightList { entries }))
}

async fn list_session_exercises(
    connection: &mut PgConnection,
    client_id: Uuid,
    sessions: &[Session],
) -> sqlx::Result<Vec<ExerciseSummary>> {
    let exercise_ids: Vec<_> = sessions
        .iter()
        .flat_map(Session::list_exercise_ids)
        .unique()
        .collect();
    list_exercises(connection, client_id, &exercise_ids).await
}
