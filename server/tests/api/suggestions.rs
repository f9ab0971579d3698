use axum::http::Method;

use crate::support::*;

/// Returns the author of "Heavy Push" (bench press), "Leg Day" and "Hypertrophy" (both squat).
async fn create_author(app: &TestApp) -> TestUser {
    let author = app.create_user("author").await;
    author.store([&build_workout("public")]).await;
    for title in ["Leg Day", "Hypertrophy"] {
        let workout = build_workout("public").with("/items/0/exerciseId", BACK_SQUAT_ID);
        author.store([&workout.with("/title", title)]).await;
    }
    author
}

async fn send_search(viewer: &TestUser, path: &str, search_text: &str) -> Value {
    let request = viewer.build_request(Method::GET, path);
    request
        .add_query_param("q", search_text)
        .await
        .assert_status_ok()
        .json()
}

async fn get_suggestions(viewer: &TestUser, search_text: &str) -> Value {
    send_search(viewer, "/explore/suggestions", search_text).await
}

#[sqlx::test]
async fn typos_are_corrected(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let author = create_author(&app).await;

    for (search_text, expected) in [
        ("bnech", "bench"),
        ("sqaut", "squat"),
        ("hypertrofy", "hypertrophy"),
        ("hevy pussh", "heavy push"),
    ] {
        let suggestions = get_suggestions(&author, search_text).await;

        assert_eq!(suggestions["terms"][0], expected);
        assert_eq!(suggestions["isCorrection"], true);
    }
}

#[sqlx::test]
async fn text_without_similar_word_gets_popular_exercises(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let author = create_author(&app).await;

    // Each Hangul syllable is normalized to three characters.
    for search_text in ["", "xylophone", "%", "'", "&", ":*", &"한".repeat(100)] {
        let suggestions = get_suggestions(&author, search_text).await;

        let expected = json!({ "terms": ["Back Squat", "Bench Press"], "isCorrection": false });
        assert_eq!(suggestions, expected, "{search_text}");
    }
}

#[sqlx::test]
async fn corrected_phrase_without_results_is_split_into_words(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let author = create_author(&app).await;

    let suggestions = get_suggestions(&author, "bnech sqaut").await;

    assert_eq!(suggestions["terms"], json!(["squat", "bench"]));
}

#[sqlx::test]
async fn every_term_has_results(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let author = create_author(&app).await;
    let exercise = build_exercise("???");
    author
        .store([&exercise, &build_workout_of(&exercise, "public")])
        .await;

    for search_text in ["xylophone", "hevy sqaut dya"] {
        let suggestions = get_suggestions(&author, search_text).await;

        assert_ne!(suggestions["terms"], json!([]));
        for term in suggestions["terms"].as_array().unwrap() {
            let page = send_search(&author, "/explore", term.as_str().unwrap()).await;
            assert_ne!(page["workouts"], json!([]), "{term}");
        }
    }
}

#[sqlx::test]
async fn terms_respect_filters(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let author = create_author(&app).await;

    let suggestions = author
        .get_json("/explore/suggestions?q=sqaut&muscle=chest")
        .await;

    assert_eq!(suggestions["terms"], json!(["Bench Press"]));
}

#[sqlx::test]
async fn terms_come_from_public_workouts_only(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let author = app.create_user("author").await;
    let follower = app.create_follower(&author).await;
    author
        .store([&build_workout("private"), &build_workout("followers")])
        .await;

    for viewer in [&author, &follower] {
        assert_eq!(get_suggestions(viewer, "hevy").await["terms"], json!([]));
    }
}
